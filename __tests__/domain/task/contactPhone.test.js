import { findContactPhone } from '../../../domain/task/contactPhone.js';

test.each([
  ['Ms Qian, HR · 139 0000 8801', '13900008801'],
  ['马主任13900008801', '13900008801'],
  ['+86 139-0000-8801', '13900008801'],
  ['+8613900008801', '13900008801'],
  ['１３９００００８８０１', '13900008801'],
  ['前台 021-58881234，李经理 13900008801', '13900008801'],
  ['(0755) 8888 1234 ext. 802', '075588881234'],
  ['400-820-8820', '4008208820'],
  ['工会 58881234', '58881234'],
  ['58881234', '58881234'],
  ['Ms Qian, room 1208', null],
  ['139 0000 880', null],
  ['', null],
])('the contact %j has the phone %s', (contact, expectedPhone) => {
  expect(findContactPhone(contact)).toBe(expectedPhone);
});
