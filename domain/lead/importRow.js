// One row of a file of existing customers.

import { InputError } from '../inputError.js';
import { formatPhone, normalizePhone } from '../phone.js';
import { formatExcerpt, isBlank, parseKeyword } from '../spreadsheet/cells.js';
import { parseDateCell } from '../spreadsheet/dateCell.js';
import { editLeadSchema } from './leadFields.js';
import { INITIAL_LEAD_VALUES } from './leadForm.js';

export const IMPORT_COLUMNS = {
  phone: {
    aliases: [
      'mobile',
      'phone number',
      'mobile number',
      'customer phone',
      '手机',
      '手机号',
      '手机号码',
      '电话',
      '电话号码',
      '联系电话',
      '联系方式',
      '客户电话',
      '客户手机',
      '客户手机号',
    ],
  },
  name: {
    aliases: ['customer', 'customer name', 'full name', '姓名', '客户', '客户姓名', '客户名称'],
  },
  ownerPhone: {
    aliases: [
      "owner's phone",
      '负责人手机',
      '负责人手机号',
      '负责人电话',
      '归属人手机',
      '归属人手机号',
      '归属人电话',
      '拓客员手机',
      '拓客员手机号',
    ],
    isOptional: true,
  },
  intention: {
    aliases: ['intention level', '意向', '意向等级', '意向级别', '客户意向'],
    isOptional: true,
  },
  stage: { aliases: ['status', '阶段', '状态', '客户阶段', '客户状态'], isOptional: true },
  date: {
    aliases: [
      'added',
      'date added',
      'created',
      '日期',
      '登记日期',
      '登记时间',
      '录入日期',
      '录入时间',
      '创建时间',
    ],
    isOptional: true,
  },
  notes: { aliases: ['note', 'remarks', 'comments', '备注', '说明'], isOptional: true },
};

const INTENTION_ALIASES = {
  A: ['A类', 'A级', '高'],
  B: ['B类', 'B级', '中'],
  C: ['C类', 'C级', '低'],
};
const STAGE_ALIASES = {
  new: ['新客户', '新增', '新建', '未联系'],
  contacted: ['已联系', '跟进中'],
  visited: ['到访', '已到访', '来访', '已来访'],
  subscribed: ['认购', '已认购'],
  signed: ['签约', '已签约', '成交', '已成交'],
  lost: ['流失', '已流失', '无效'],
};
const EXPONENT_PATTERN = /^\s*\d([.,]\d+)?E\+?\d+\s*$/i;
// Spreadsheets add these to keep a number as text, or to show it as a quantity.
const NUMBER_FORMATTING_PATTERN = /^\s*['=]|"|,(?=\d{3})|[.,]0+\s*$/g;

function parsePhone(column, text) {
  const phone = normalizePhone(text) ?? normalizePhone(text.replace(NUMBER_FORMATTING_PATTERN, ''));
  if (phone !== null) return phone;
  const cause = EXPONENT_PATTERN.test(text)
    ? 'has lost digits, because the spreadsheet saved it as a number. Import the original .xlsx'
    : 'must be one mobile number of 11 digits';
  throw new InputError(`${column} ${formatExcerpt(text)} ${cause}`);
}

function parseText(fieldName, text) {
  const { data, error } = editLeadSchema.shape[fieldName].safeParse(text);
  if (error?.issues.some(({ message }) => message.endsWith('TooLong'))) {
    throw new InputError(
      `${fieldName} ${formatExcerpt(text)} is too long: ${text.length} characters`,
    );
  }
  return data ?? '';
}

function parseDate(text, { utcOffsetMinutes, now }) {
  const createdAt = parseDateCell('date', text, utcOffsetMinutes);
  if (createdAt > now) throw new InputError(`date ${formatExcerpt(text)} is in the future`);
  return createdAt;
}

/**
 * Converts the text `cells` to a customer, or throws an InputError. A customer without a name is
 * named by their phone number, and one without a date is dated `now`.
 */
export function parseImportRow(cells, { utcOffsetMinutes, now }) {
  const parseOptional = (column, parse) => (isBlank(cells[column]) ? null : parse(cells[column]));
  const phone = parsePhone('phone', cells.phone);
  return {
    phone,
    name: parseText('name', cells.name) || formatPhone(phone),
    notes: parseText('notes', cells.notes),
    ownerPhone: parseOptional('ownerPhone', (text) => parsePhone('ownerPhone', text)),
    intention:
      parseOptional('intention', (text) => parseKeyword('intention', text, INTENTION_ALIASES)) ??
      INITIAL_LEAD_VALUES.intention,
    stage: parseOptional('stage', (text) => parseKeyword('stage', text, STAGE_ALIASES)) ?? 'new',
    createdAt: parseOptional('date', (text) => parseDate(text, { utcOffsetMinutes, now })) ?? now,
  };
}
