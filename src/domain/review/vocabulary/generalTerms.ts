/** Skills that an ad often states as a verb, as in "you will troubleshoot". Any inflection counts. */
export const ACTIVITY_TERMS = `
troubleshooting, negotiation, mentoring, coaching, forecasting, proofreading, tutoring, welding, brazing, soldering,
calibration, upselling, debugging
`;

/** Personal qualities and whole fields. Ads also use these words in passing, so they rank low unless repeated. */
export const BROAD_TERMS = `
communication, written communication, verbal communication, teamwork, collaboration, leadership, problem solving,
critical thinking, decision making, attention to detail, time management, organizational skills, interpersonal skills,
analytical skills, presentation skills, presentations, multitasking, prioritization, empathy, confidentiality, English,
sales, marketing, advertising, finance, banking, insurance, tax, payments, risk, retail, hospitality, logistics,
warehousing, inventory, shipping, manufacturing, construction, engineering, nursing, teaching, curriculum, research,
recruitment=recruiting, analytics, reporting, scheduling, documentation, training, supervision, filing, editing,
automation, testing, networking, databases, programming, security, monitoring, installation, maintenance, repairs,
inspections, assembly, commissioning, cleaning, customer satisfaction, retention
`;
