export { banks } from './banks';
export { earnings } from './earnings';
export { gettingStarted } from './getting-started';
export { routes } from './routes';
export { safety } from './safety';
export { savings } from './savings';
