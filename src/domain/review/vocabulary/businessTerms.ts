export const BUSINESS_TERMS = `
Excel=Microsoft Excel=MS Excel, Word=Microsoft Word=MS Word, PowerPoint=Microsoft PowerPoint, Outlook=Microsoft Outlook,
Microsoft Office=MS Office=Microsoft Office Suite, Microsoft 365=Office 365, Microsoft Teams=MS Teams, Microsoft
Project=MS Project, Microsoft Access, SharePoint, Visio, Google Workspace=G Suite, Google Sheets, Slack, Zoom, Notion,
Asana, Trello, Smartsheet, Airtable, DocuSign, spreadsheets, pivot tables=PivotTables, VLOOKUP, XLOOKUP, macros, data
entry, typing, record keeping=recordkeeping, minute taking, calendar management, diary management, travel arrangements,
expense reports, office management, office administration, administrative support, document control, transcription,
project management, program management, portfolio management, change management, risk management, risk assessments,
stakeholder management, stakeholder engagement, vendor management, supplier management, contract management, people
management, team management, team leadership, line management, operations management, facilities management, resource
planning, strategic planning, business strategy, business cases, business continuity, process improvement, continuous
improvement, process mapping, PMP=Project Management Professional, PRINCE2, KPIs=key performance indicators,
OKRs=objectives and key results, SLAs=service level agreements, SOPs=standard operating procedures, public speaking,
report writing, conflict resolution, event planning, event management, fundraising, grant writing, donor relations,

bookkeeping, accounting=accountancy, financial accounting, management accounting, management accounts, cost accounting,
accounts payable=AP, accounts receivable=AR, general ledger=GL, purchase ledger, sales ledger, journal entries, trial
balance, balance sheet, reconciliations, bank reconciliations, account reconciliations, month-end close=month-end
closing=monthly close, year-end close, accruals, prepayments, fixed assets, depreciation, consolidations, intercompany,
revenue recognition, financial statements, financial reporting, financial analysis, financial modeling=financial models,
financial planning, FP&A=financial planning and analysis, statutory accounts, variance analysis, budgeting=budgets,
budget management, cash flow=cashflow, cash management, working capital, cost control, credit control, credit analysis,
credit risk, collections, invoicing=invoices, billing, payroll, treasury, P&L=profit and loss, auditing=audit, internal
audit, external audit, internal controls, tax returns, tax preparation, sales tax, corporation tax, taxation, VAT, VAT
returns, GST, TDS, PAYE, GAAP=US GAAP=UK GAAP=generally accepted accounting principles, IFRS, SOX=Sarbanes-Oxley,
CPA=Certified Public Accountant, Chartered Accountant, ACCA, ACA, CIMA, AAT, CMA, CFA, CFP, QuickBooks, Xero, Sage, Tally,
NetSuite, SAP, Microsoft Dynamics=Dynamics 365, Hyperion, Bloomberg, ERP=enterprise resource planning, valuation, due
diligence, M&A=mergers and acquisitions, equity research, fixed income, derivatives, wealth management, asset management,
underwriting, loan processing, mortgages, claims processing, AML=anti-money laundering, KYC=know your customer, fraud
detection, compliance, regulatory compliance, regulatory reporting, corporate governance, GDPR, data protection, legal
research, legal writing, litigation, contract drafting, contract law, corporate law, intellectual property, e-discovery,
e-filing, pleadings, depositions, conveyancing, Westlaw, LexisNexis, property management, leasing, real estate,

B2B=business-to-business, B2C, B2B sales, SaaS sales, inside sales, outside sales, field sales, enterprise sales, retail
sales, telesales, sales strategy, sales cycle, sales targets, sales pipeline, sales forecasting, sales enablement,
business development, account management, key account management, territory management, pipeline management,
relationship management, relationship building, lead generation, lead qualification, prospecting, cold calling=cold
calls, discovery calls, product demonstrations=product demos, consultative selling, solution selling, social selling,
cross-selling, objection handling, contract negotiation, closing deals, quota, renewals, pricing,
proposals, tenders, RFPs=requests for proposal, MEDDIC, CRM=customer relationship management, Salesforce, HubSpot,
Pipedrive, Zoho, Salesloft, Gong, ZoomInfo, Sales Navigator=LinkedIn Sales Navigator, customer service, customer
support, customer success, customer experience, customer retention, complaint handling, call center, live chat, Zendesk,
Freshdesk, NPS=Net Promoter Score, CSAT, cash handling, point of sale=POS, merchandising, visual merchandising,
planograms, loss prevention, digital marketing, content marketing, email marketing, product marketing, performance
marketing, influencer marketing, affiliate marketing, marketing automation, marketing strategy, market research,
competitive analysis, go-to-market=GTM, demand generation, campaign management, brand management, branding, social
media, paid social, paid search, paid media, media buying, SEO=search engine optimization, SEM=search engine marketing,
PPC=pay-per-click, conversion rate optimization=CRO, segmentation, keyword research, Google Analytics=GA4, Google Ads,
Google Tag Manager, Meta Ads=Facebook Ads, Instagram, TikTok, Mailchimp, Marketo, Klaviyo, Hootsuite, Semrush, Ahrefs,
WordPress, Shopify, Webflow, CMS=content management system, e-commerce=ecommerce, copywriting, copy editing, content
creation, content strategy, storytelling, public relations=PR, media relations, press releases, journalism,

human resources=HR, talent acquisition, talent management, full-cycle recruiting, sourcing, interviewing, onboarding,
offboarding, employee relations, labor relations, employee engagement, employer branding, performance management,
succession planning, workforce planning, learning and development=L&D, benefits administration, employment law, labor
law, grievances, HRIS, applicant tracking systems=ATS, Workday, BambooHR, ADP, SHRM-CP, SHRM-SCP, PHR, SPHR, CIPD, FMLA,

bachelor's degree, master's degree, associate degree, PhD=doctorate, MBA=Master of Business
Administration, high school diploma, GED, GCSEs, NVQ, BTEC, HNC, HND, B.Tech, B.Com, computer science, information
technology, economics, business administration, security clearance, Spanish, French, German, Portuguese, Italian, Dutch,
Mandarin, Cantonese, Japanese, Korean, Arabic, Hindi, Russian, bilingual, sign language, translation
`;
