const BACHELOR_DEGREES = ['Bachelor', 'BA', 'BS', 'BSc', 'BEd', 'BEng', 'BBA', 'BFA', 'BSN', 'BTech', 'BCom', 'LLB'];

/** What else satisfies a keyword, in one direction only: Salesforce is a CRM, but not the reverse. */
export const NARROWER_TERMS = new Map([
  ['high school diploma', ['Associate of', ...BACHELOR_DEGREES]],
  ['associate degree', ['Associate of', 'ADN', 'AAS']],
  ["bachelor's degree", BACHELOR_DEGREES],
  ["master's degree", ['Master of', 'Master in', 'MEng', 'MBA', 'MFA', 'MSN', 'MSW', 'MTech', 'MPH']],
  ['.NET', ['ASP.NET']],
  ['Agile', ['Scrum', 'Kanban']],
  ['CPR', ['BLS', 'Basic Life Support']],
  ['CRM', ['Salesforce', 'HubSpot', 'Pipedrive']],
  ['CAD', ['AutoCAD', 'SolidWorks', 'CATIA', 'Creo']],
  ["driver's license", ['CDL', 'HGV']],
  ['EHR', ['Epic', 'Cerner', 'Meditech']],
  ['ERP', ['SAP', 'NetSuite', 'Microsoft Dynamics']],
  ['Git', ['GitHub', 'GitLab']],
  ['Microsoft Office', ['Microsoft 365', 'Office 365']],
  ['NoSQL', ['MongoDB', 'DynamoDB', 'Cassandra']],
  ['relational databases', ['MySQL', 'PostgreSQL', 'Postgres', 'SQL Server']],
  ['spreadsheets', ['Excel', 'Google Sheets']],
  ['SQL', ['MySQL', 'PostgreSQL', 'Postgres']],
  ['version control', ['Git', 'GitHub', 'GitLab']],
  ['welding', ['MIG', 'TIG', 'welder']],
]);
