const EMPLOYMENT = {
  employerName: '北京远山商贸有限公司',
  employeeName: '陈明',
  position: '销售主管',
  hireDate: '2023-03-01',
  signDate: '2027-01-08',
};

/** Valid and lawful fields of each template. */
const FIELDS_BY_TEMPLATE = {
  resignation_letter: { ...EMPLOYMENT, ground: 'personal' },
  wage_claim: {
    ...EMPLOYMENT,
    periodStart: '2026-10-01',
    periodEnd: '2026-11-30',
    unpaidWagesFen: 24_000_00,
    unpaidOvertimeFen: 1_650_50,
    deadlineDays: 7,
  },
  arbitration_application: {
    ...EMPLOYMENT,
    gender: 'male',
    birthDate: '1985-06-15',
    phone: '13800000000',
    employeeAddress: '北京市朝阳区望京街1号',
    employerAddress: '北京市海淀区知春路2号',
    monthlyWageFen: 12_000_00,
    leaveDate: '2026-12-15',
    unpaidWagesFen: 24_000_00,
    severanceFen: 48_000_00,
    facts: '被申请人未支付2026年10月、11月工资，经书面催告仍未支付。\n申请人因此解除劳动合同。',
    evidence: '劳动合同（本人留存）\n工资流水（银行打印）',
    district: '北京市海淀区',
  },
  employment_contract: {
    employerName: '云杉科技',
    representative: '王芳',
    employerAddress: '北京市海淀区中关村大街3号',
    employeeName: '周航',
    position: '前端工程师',
    termType: 'fixed',
    startDate: '2027-02-01',
    termMonths: 36,
    probationMonths: 3,
    cityCode: '110000',
    dailyHours: 8,
    weeklyWorkDays: 5,
    monthlyWageFen: 18_000_00,
    probationWageFen: 14_400_00,
    payday: 10,
    signDate: '2027-01-08',
  },
  sales_agreement: {
    sellerName: '云杉科技',
    sellerAddress: '北京市海淀区中关村大街3号',
    buyerName: '杭州青禾餐饮有限公司',
    buyerAddress: '杭州市西湖区文三路4号',
    goodsName: '智能考勤机',
    quantity: 40,
    unit: '台',
    unitPriceFen: 1_250_00,
    depositFen: 10_000_00,
    deliveryDate: '2027-02-20',
    deliveryAddress: '杭州市西湖区文三路4号',
    inspectionDays: 7,
    paymentDays: 30,
    warrantyMonths: 12,
    dailyPenaltyPercent: 0.05,
    signDate: '2027-01-08',
  },
};

/** Returns `{ template, fields }` with `overrides` among the fields. */
export function createDraft(template, overrides) {
  return { template, fields: { ...FIELDS_BY_TEMPLATE[template], ...overrides } };
}

/** Saves a document as `user` and resolves to its id. */
export function saveDocument(user, template, overrides) {
  return user.edit({
    collection: 'Document',
    action: 'create',
    patch: createDraft(template, overrides),
  });
}
