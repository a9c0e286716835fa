export const DEMO_CREDENTIALS = {
  email: 'demo@example.com',
  password: 'pinch-pleat',
};
