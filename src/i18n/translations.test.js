import { en } from './en';
import { tr } from './tr';

const listKeys = (node, prefix = '') =>
  typeof node === 'string'
    ? [prefix]
    : Object.entries(node).flatMap(([key, child]) =>
        listKeys(child, `${prefix}/${key}`),
      );

test('Turkish and English define the same keys', () => {
  expect(listKeys(tr).sort()).toEqual(listKeys(en).sort());
});

test('no Turkish text attaches a suffix to a variable', () => {
  expect(JSON.stringify(tr).match(/}}['’][a-zçğıöşü]+/g)).toBeNull();
});
