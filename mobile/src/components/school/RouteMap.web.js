export { default } from './RouteSketch';
