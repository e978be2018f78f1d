import { readPack } from '../test/stand-ins/packs';
import { Content } from './content';

test.each(['ja', 'ar'])('the pack of %s unpacks to all that was compiled', (code) => {
  const plain = (pack) => JSON.parse(JSON.stringify(pack));
  expect(plain(readPack(code))).toEqual(plain(new Content('content').linked(code).pack));
});
