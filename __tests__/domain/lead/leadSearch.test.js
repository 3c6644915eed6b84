import { buildSearchTokens, toSearchToken } from '../../../domain/lead/leadSearch.js';

const PHONE = '13900002417';

test.each([
  ['陈静怡', '静怡'],
  ['陈静怡', 'chenjing'],
  ['陈静怡', 'Jing Yi'],
  ['陈静怡', 'cjy'],
  ['单伟', 'shan'],
  ['吕明', 'lvming'],
  ['吕明', 'luming'],
  ['刘茜', 'liuxi'],
  ['刘茜', 'liuqian'],
  ['刘茜', 'lx'],
  ['赵朝阳', 'zhaozhaoyang'],
  ['赵朝阳', 'zhaochaoyang'],
  ['曾乐行', 'zengyuehang'],
  ['陳靜', '陈静'],
  ['陈静', '陳靜'],
  ['陳靜', 'chenjing'],
  ['Chen Jing', '0000 2417'],
  ['Chen Jing', '02417'],
  ['Chen Jing', 'CJ'],
  ['Chen Jing', 'hen'],
  ['José', 'jose'],
  ['Chen Jing', '139 00'],
  ['Chen Jing', '２４１７'],
  ['Chen Jing', '＋86 139'],
  ['Chen Jing', '+86 139-0000-2417'],
])('finds "%s" by "%s"', (name, searchText) => {
  expect(buildSearchTokens({ name, phone: PHONE })).toContain(toSearchToken(searchText));
});

test('does not find a lead by another name', () => {
  expect(buildSearchTokens({ name: '陈静', phone: PHONE })).not.toContain(toSearchToken('cheng'));
});

test('the longest name stays within the 400 tokens that the rules allow', () => {
  const name = Array.from({ length: 40 }, (value, index) =>
    String.fromCodePoint(0x4e00 + 7 * index),
  ).join('');

  expect(buildSearchTokens({ name, phone: PHONE })).toHaveLength(400);
});

test('text without a letter or digit is no search', () => {
  expect(toSearchToken(' - ')).toBeNull();
});
