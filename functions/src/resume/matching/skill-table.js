// Entries are separated by a semicolon or a line break. `|` separates the names of one skill.
// The names after `<` are narrower skills, which also count as evidence of it.
export const SKILL_TABLE = `
Java; Python; Go|Golang; C; C++; C#; Rust; PHP; Ruby; Kotlin; Swift; Scala; R; MATLAB; Shell|Bash
JavaScript|JS|ES6 < TypeScript; TypeScript|TS; HTML|H5; CSS < Sass|Tailwind; Node.js|NodeJS|Node
React|React.js|ReactJS; Vue|Vue.js|VueJS; Angular; React Native; Flutter; Webpack; Vite; 小程序|mini program
Android|安卓; iOS; 鸿蒙|HarmonyOS; Unity; .NET|ASP.NET; Django; Flask; FastAPI; GraphQL; gRPC
Spring < Spring Boot|Spring Cloud|Spring MVC; Spring Boot; Spring Cloud; MyBatis; Dubbo; JVM
SQL < MySQL|PostgreSQL|Oracle|HiveQL; MySQL; PostgreSQL|Postgres; Oracle; SQL Server; MongoDB; Redis
数据库|database < MySQL|PostgreSQL|Postgres|Oracle|MongoDB|SQL; Elasticsearch; ClickHouse
消息队列|消息中间件|message queue|MQ < Kafka|RabbitMQ|RocketMQ; Kafka; RabbitMQ; RocketMQ
缓存|caching < Redis|Memcached; 微服务|microservice < Spring Cloud|Dubbo; 分布式|distributed system
高并发|high concurrency; 高可用|high availability; 多线程|并发编程|multithreading; 数据结构|data structure
算法|algorithm; 设计模式|design pattern; 架构设计|系统设计|系统架构|system design|software architecture
性能优化|性能调优|performance tuning|performance optimization; RESTful|REST API; TCP/IP; HTTP
Linux < Ubuntu|CentOS; Docker; Kubernetes|K8s; 容器化|containerization < Docker|Kubernetes|K8s; Nginx
Git < GitHub|GitLab; CI/CD|持续集成|continuous integration < Jenkins|GitHub Actions; Jenkins; DevOps; Terraform
AWS|Amazon Web Services; Azure; GCP|Google Cloud; 阿里云|Alibaba Cloud; 云计算|cloud computing < AWS|Azure|阿里云
前端|frontend|front end < React|Vue|Angular; 后端|服务端|backend|back end < Spring Boot|Django; 运维|SRE
单元测试|unit test|unit testing < JUnit|Jest|pytest; 自动化测试|test automation|automated testing < Selenium
测试用例|test case; 性能测试|压力测试|压测|load testing < JMeter; 代码评审|代码审查|code review
网络安全|信息安全|cybersecurity|information security; 渗透测试|penetration testing; 敏捷|Agile < Scrum; Jira
嵌入式|embedded system; 单片机|MCU < STM32; FPGA; PCB; PLC; 电路设计|circuit design
机器学习|machine learning|ML < 深度学习|deep learning; 深度学习|deep learning; PyTorch; TensorFlow
自然语言处理|NLP|natural language processing; 计算机视觉|computer vision; 大模型|大语言模型|LLM|large language model
推荐系统|推荐算法|recommender system; 大数据|big data < Hadoop|Spark|Flink|Hive; Hadoop; Spark; Flink; Hive
数据分析|分析数据|data analysis|data analytics; 数据挖掘|data mining; 数据仓库|数仓|data warehouse; ETL|data pipeline
数据可视化|data visualization < Tableau|Power BI; Tableau; Power BI; SPSS; pandas; 统计分析|统计学|statistics|statistical analysis
A/B测试|AB测试|A/B实验|AB实验|A/B test|A/B testing; 指标体系; 数据建模|data modeling
需求分析|需求调研|requirements analysis; 产品规划|产品路线图|roadmap; 产品设计|product design; PRD|需求文档
原型|prototype|prototyping < Axure; Axure; 用户研究|用户调研|用户访谈|user research; 竞品分析|竞品调研|competitive analysis
用户体验|user experience|UX; 交互设计|interaction design; 视觉设计|visual design; UI设计|界面设计|UI design
平面设计|graphic design; Figma; Sketch; Photoshop|PS; Illustrator; Premiere; 视频剪辑|剪辑|video editing < 剪映; 摄影|photography
项目管理|project management < PMP; PMP; 团队管理|带领团队|管理团队|带团队|people management|team leadership|led a team
沟通|communication; 跨部门|跨团队|cross functional; stakeholder; 谈判|negotiation|negotiating|negotiated; mentoring|mentored|带教
B端|ToB|B2B; C端|ToC|B2C; SaaS; 电商|电子商务|e-commerce; 跨境电商|cross border e-commerce; 支付|payment; 金融科技|fintech
用户运营; 内容运营|content marketing; 活动策划|活动运营|event planning; 社群运营|社群|community management; 私域
新媒体|social media < 小红书|抖音|公众号|视频号; 小红书; 抖音|Douyin|TikTok; 公众号; 短视频|short video; 直播|livestream
文案|copywriting; 用户增长|user growth|user acquisition; 转化率|conversion rate; 留存|retention; SEO|搜索引擎优化; SEM
广告投放|信息流|paid media|paid advertising; 市场调研|market research; 市场推广|市场营销|marketing; 品牌推广|品牌建设|branding; 公关|public relations
Google Analytics|GA4; email marketing|邮件营销; 销售|sales; 大客户|key account; 客户开发|开发客户|开发新客户|开拓客户|prospecting|lead generation
客户关系|客户维护|维护客户|account management|customer relationship; CRM < Salesforce|HubSpot; Salesforce; 渠道管理|渠道拓展|channel management
商务拓展|business development|BD; 招投标|投标|bidding; 回款; 客户服务|客服|customer service|customer support; 投诉处理|处理投诉|客诉; 售后|after sales; 外贸|foreign trade
招聘|recruiting|recruitment|talent acquisition; 培训|training; 绩效|performance management; 薪酬|薪资核算|工资核算|payroll|compensation
员工关系|劳动关系|employee relations; 社保|社会保险|social insurance < 五险一金; 公积金|housing fund < 五险一金; 考勤|attendance
劳动法|劳动合同法|劳动法律法规|labor law|employment law; 入离职|onboarding; 组织发展|organizational development; 人才盘点; HRBP; 企业文化; 档案管理
会计核算|账务处理|全盘账|bookkeeping|accounting; 总账|general ledger; 财务报表|financial statement|financial reporting; 财务分析|financial analysis
纳税申报|税务申报|报税|tax filing|tax return; 税务筹划|tax planning; 税法|税收政策|税务法规|tax law; 汇算清缴; 成本核算|cost accounting; 成本控制|cost control
预算|budget|budgeting; 审计|audit|auditing; 内控|内部控制|internal control; 应收|accounts receivable; 应付|accounts payable; 发票|invoice|invoicing
对账|reconciliation; 月结|month end close; 资金管理|treasury; 会计准则|GAAP|IFRS; 财务模型|financial modeling; forecasting; 估值|valuation
注册会计师|CPA; 中级会计|中级会计师; 初级会计|初级会计师; ACCA; CFA; 用友; 金蝶; SAP; ERP < SAP|用友|金蝶; 财务软件 < 用友|金蝶|SAP|QuickBooks
风控|风险管理|风险控制|risk management; 合规|compliance; 尽职调查|尽调|due diligence; 合同审核|合同审查|审核合同|contract review
诉讼|litigation; 仲裁|arbitration; 知识产权|intellectual property; 法律职业资格|司法考试|法考
供应链|supply chain; 采购|procurement|purchasing; 供应商管理|supplier management|vendor management; 库存|inventory; 仓储|仓库管理|warehousing; 物流|logistics; 报关|customs clearance
生产计划|production planning; 生产管理; 质量管理|质量控制|品质管理|quality control|quality management; 精益|lean manufacturing; 六西格玛|Six Sigma; ISO 9001; 安全生产
机械设计|mechanical design; CAD|AutoCAD; SolidWorks; 数控|CNC; 设备维护|设备维修|设备保养|equipment maintenance; 电工证; BIM; 施工管理|construction management; 造价|cost estimation; 建造师
教师资格; 教学|授课|teaching; 课程设计|课程开发|curriculum; 护士资格|护士执业|registered nurse; 护理|nursing|patient care; 临床|clinical; 执业医师; GMP; 驾照|驾驶证|driver's license
Excel; PPT|PowerPoint; Word; 办公软件|Office < Excel|PPT|PowerPoint|Word|WPS; 公文写作|公文
英语|英文|English < CET|雅思|托福|IELTS|TOEFL; 英语六级|CET 6|六级; 英语四级|CET 4|四级 < CET 6|六级; 日语|Japanese < JLPT; 普通话|Mandarin; 粤语|Cantonese
`;
