export { default } from './disk';
