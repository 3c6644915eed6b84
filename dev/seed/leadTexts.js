// Fictitious customer names and notes.

export const LATIN_NAMES = {
  surnames:
    'Cao Deng Du Fang Feng Han Hu Jiang Liang Lu Pan Peng Qian Shen Xiao Ye Yu Zheng Zhu'.split(
      ' ',
    ),
  givenNames:
    'Bo Chao Dan Hui Jiayi Kai Lili Mei Ning Qiang Rui Shan Wen Xiaoyu Yifan Ying Zihan'.split(' '),
  separator: ' ',
};

export const CHINESE_NAMES = {
  surnames: [...'王李张刘陈杨黄吴徐朱林何郑'],
  givenNames: '秀英 子轩 欣怡 浩然 雨桐 志强 丽华 俊杰 晓梅 敏 磊 静'.split(' '),
  separator: '',
};

export const LEAD_NOTES = [
  '',
  'Three bedrooms, near a school.',
  'First home. Budget about ¥5M.',
  'Renting nearby; the lease ends in June.',
  'Buying for parents. Needs a low floor.',
  'Call after 18:00.',
  '想换三居室，关注学区和车位。',
];

export const FIELD_FOLLOW_UPS = [
  { method: 'call', note: 'Confirm Sunday visit' },
  { method: 'message', note: 'Send floor plans' },
  { method: 'call', note: 'Wants to talk it over with family first.' },
  { method: 'message', note: 'Sent the price list. Asked about parking.' },
  { method: 'visit', note: 'Left a brochure at the office reception.' },
];

export const BOOKING_FOLLOW_UP = { method: 'call', note: 'Booked a visit to the show flat.' };
export const LOST_FOLLOW_UP = { method: 'call', note: 'Bought elsewhere' };

export const ON_SITE_FOLLOW_UPS = {
  visited: {
    method: 'visit',
    authorName: 'Gao Yu',
    note: 'Toured the 118 m² show flat with family. Wants a south-facing unit.',
  },
  subscribed: {
    method: null,
    authorName: 'Gao Yu',
    note: 'Paid the deposit on a unit in Building 2.',
  },
  signed: { method: null, authorName: 'Guo Qiang', note: 'Signed the purchase contract.' },
};
