declare module '*?url' {
  const url: string;
  export default url;
}

interface ImportMeta {
  env: { VITE_STAND_IN_FAULTS_URL?: string };
}
