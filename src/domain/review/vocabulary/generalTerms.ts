/** Skills that an ad often states as a verb, as in "you will troubleshoot". Any inflection counts. */
export const ACTIVITY_TERMS = `
troubleshooting, negotiation, mentoring, coaching, forecasting, proofreading, tutoring, welding, brazing, soldering,
calibration, upselling, debugging, reconciliation, refactoring, palletizing
`;

/** Personal qualities. They rank high enough only where an ad requires them. */
export const SOFT_SKILLS = `
communication=written communication=verbal communication=oral communication, teamwork, leadership, problem solving,
critical thinking, attention to detail, time management, presentation skills
`;

/** Whole fields and everyday tasks. Ads also use these words in passing, so they rank low unless repeated. */
export const BROAD_TERMS = `
collaboration, decision making, organizational skills, interpersonal skills, analytical skills, presentations,
multitasking, prioritization, empathy, confidentiality, English, sales, marketing, advertising, finance, banking,
insurance, tax, retail, hospitality, logistics, warehousing, inventory, shipping, manufacturing, construction,
engineering, nursing, teaching, curriculum, research, recruitment=recruiting, analytics, reporting, scheduling,
documentation, training, supervision, filing, editing, automation, testing, networking, databases, programming,
security, monitoring, installation, maintenance, repairs, inspections, assembly, commissioning, cleaning,
customer satisfaction, retention, compliance, new business
`;
