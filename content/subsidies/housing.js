import { createText, defineCondition, REGIONS, UNCONFIRMED } from './shared.js';

const HOUSING = { category: 'housing', audiences: ['individual'], ...UNCONFIRMED };

const DEGREE = defineCondition(
  'bachelor-degree',
  '本科及以上学历',
  'I have a bachelor’s degree or higher',
);
const NO_LOCAL_HOME = defineCondition(
  'no-local-home',
  '家庭在本市没有住房，也没住公租房或人才房',
  'My family owns no home here and has no public or talent housing',
);

export const HOUSING_SUBSIDIES = [
  {
    ...HOUSING,
    id: 'talent-housing',
    name: createText('人才住房与租房补贴', 'Talent housing and rent support'),
    summary: createText(
      '人才住房由各市、各区自行规定，没有全国统一标准。下面是常见的门槛，先自测一下，再请顾问查你所在区的现行政策。',
      'Each city and district sets its own talent housing rules. Check these common conditions first, then ask an adviser for your district’s current rules.',
    ),
    ...REGIONS.national,
    regionName: createText('各地自定', 'Varies by city'),
    isFeatured: true,
    conditions: [
      defineCondition(
        'degree-or-talent',
        '本科及以上学历，或已通过当地人才认定',
        'I have a bachelor’s degree or local talent recognition',
      ),
      defineCondition(
        'locally-insured',
        '在本市工作并缴纳社保',
        'I work and pay social insurance in this city',
      ),
      NO_LOCAL_HOME,
    ],
  },
  {
    ...HOUSING,
    id: 'graduate-rent-subsidy-hangzhou',
    name: createText('杭州应届生租房补贴', 'Hangzhou rent subsidy for new graduates'),
    summary: createText(
      '给来杭州工作或创业、还没有住房的应届毕业生，按年发放。',
      'A yearly payment to new graduates who work or start a business in Hangzhou and have no home there.',
    ),
    ...REGIONS.hangzhou,
    isFeatured: true,
    conditions: [
      DEGREE,
      defineCondition('new-graduate', '是应届毕业生', 'I am a new graduate'),
      defineCondition(
        'hangzhou-insured-6-months',
        '在杭州连续缴了 6 个月社保',
        'I have 6 straight months of social insurance in Hangzhou',
      ),
      NO_LOCAL_HOME,
    ],
  },
  {
    ...HOUSING,
    id: 'graduate-rent-subsidy-shanghai-yangpu',
    name: createText('杨浦区应届生租房补贴', 'Yangpu rent subsidy for new graduates'),
    summary: createText(
      '按学历分档、按月补贴，不超过实际房租。这里只列出了主要条件。',
      'A monthly payment by degree, never above the actual rent. Only the main conditions are listed.',
    ),
    ...REGIONS.yangpu,
    conditions: [
      DEGREE,
      defineCondition(
        'new-or-overseas-graduate',
        '是应届毕业生或留学归国人员',
        'I am a new graduate or studied abroad',
      ),
    ],
  },
  {
    ...HOUSING,
    id: 'talent-apartment-subsidy-guangzhou-liwan',
    name: createText('荔湾区人才公寓租金补贴', 'Liwan talent apartment rent subsidy'),
    summary: createText(
      '住在区人才公寓的中高层次人才，可以申请补回一部分租金。',
      'Recognised mid- and high-level talent in the district’s talent apartments can claim part of the rent.',
    ),
    ...REGIONS.liwan,
    conditions: [
      defineCondition(
        'talent-recognition',
        '已被认定为中高层次人才',
        'I am recognised as mid- or high-level talent',
      ),
      defineCondition(
        'liwan-tenancy',
        '在荔湾区人才公寓住满一年',
        'I have rented a Liwan talent apartment for a year',
      ),
    ],
  },
];
