import { Route } from '../../src/course/route';
import { readPack } from '../stand-ins/packs';

export function routeOf(source = 'en', target = 'de') {
  return new Route(readPack(source), readPack(target));
}
