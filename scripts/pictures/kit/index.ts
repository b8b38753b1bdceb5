export {darker, lighter, toasted} from './colours';
export {type Art, cast, move} from './light';
export * from './paint';
export * from './parts';
export {type Random, times} from './random';
export * from './shapes';
export * from './spread';
