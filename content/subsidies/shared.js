export const createText = (zh, en) => ({ zh, en });

export const defineCondition = (id, zh, en, rule) => ({ id, label: { zh, en }, rule });

const defineRegion = (regionPrefix, zh, en) => ({ regionPrefix, regionName: { zh, en } });

export const REGIONS = {
  national: defineRegion('', '全国', 'Nationwide'),
  chongqing: defineRegion('50', '重庆', 'Chongqing'),
  guangdong: defineRegion('44', '广东', 'Guangdong'),
  hangzhou: defineRegion('3301', '杭州', 'Hangzhou'),
  liwan: defineRegion('4401', '广州荔湾区', 'Liwan, Guangzhou'),
  shanghai: defineRegion('31', '上海', 'Shanghai'),
  shenzhen: defineRegion('4403', '深圳', 'Shenzhen'),
  yangpu: defineRegion('31', '上海杨浦区', 'Yangpu, Shanghai'),
};

export const UNCONFIRMED = { amount: null, source: { kind: 'unconfirmed', date: null } };
