export { toBirthInput } from './toBirthInput';
