/** Restates the order, and asks for proof of the first matching policy's last condition. */
export function createReply({ input, context, language, marker }) {
  const { service, city, materials, policies } = context;
  const missingCount = materials.filter(({ isProvided }) => !isProvided).length;
  const [request = service] = input.answers?.split('\n') ?? [];
  const condition = policies[0]?.conditions.at(-1);
  const isChinese = language === 'zh';
  const summary = isChinese
    ? `${city ?? ''}客户下单「${service}」，诉求是：${request}。还有 ${missingCount} 项材料未提供。`
    : `The client ordered ${service} and asks for: ${request}. Materials missing: ${missingCount}.`;
  const suggestion = isChinese ? `证明材料：${condition}` : `Proof: ${condition}`;
  return { summary: marker + summary, suggestedMaterials: condition ? [suggestion] : [] };
}
