import ts from 'typescript';
import { findWorkletErrors } from './findWorkletErrors';

const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
const { fileNames, options } = ts.parseJsonConfigFileContent(
  config,
  ts.sys,
  process.cwd(),
);
const errors = findWorkletErrors(ts.createProgram(fileNames, options));

errors.forEach(error => console.error(error));
console.log(
  `Checked the worklets in ${fileNames.length} files: ${errors.length} errors`,
);
process.exitCode = errors.length > 0 ? 1 : 0;
