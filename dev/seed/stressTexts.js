// Names and titles near the longest that the forms accept.

export const PROJECT_NAME = 'Lakeview International Waterfront Residences and Marina, Phase Three';
export const TEAM_NAMES = [
  'Riverside and Finance Street Direct Team',
  '滨江国际金融区渠道拓展与大客户直销第二十八组',
];
export const TASK_TITLES = [
  'Riverside office towers, the ferry pier and every food hall on Finance Street',
  '滨江国际金融中心及周边写字楼午间集中派单与大客户陌生拜访专项行动',
];

const GIVEN_NAMES = ['Alexandria', 'Bartholomew', 'Christopher', 'Maximiliana', 'Wilhelmina'];
const SURNAMES = ['Featherstonehaugh-Wu', 'Montgomery-Ouyang', 'Vandenberghe-Situ'];
const CHINESE_GIVEN_NAMES = ['阿卜杜热合曼', '古丽巴哈尔', '买买提艾力', '努尔买买提', '阿依古丽'];
const CHINESE_SURNAMES = ['穆罕默德江', '艾合买提托合提', '阿不都克里木'];

/** Returns an English name for an even `index` and a Chinese name for an odd one. */
export function getLongName(index) {
  const pickName = (names) => names[index % names.length];
  return index % 2 === 0
    ? `${pickName(GIVEN_NAMES)} ${pickName(SURNAMES)}`
    : `${pickName(CHINESE_GIVEN_NAMES)}·${pickName(CHINESE_SURNAMES)}`;
}
