/** `role` is text about the job that stands under no heading. */
export type AdSection = 'requirements' | 'duties' | 'role' | 'employer' | 'benefits';

/** Joins comma-separated regular expressions into one group of alternatives. */
function joinAlternatives(alternatives: string): string {
  return `(?:${alternatives.trim().replace(/\s+/g, ' ').replaceAll(', ', '|')})`;
}

const REQUIREMENT_NOUN = '(?:requirements|qualifications|skills|criteria|competencies)(?: (?:and|&) \\w+)?';

export const HEADINGS: [section: AdSection, pattern: string][] = [
  [
    'requirements',
    joinAlternatives(`
      (?:(?:minimum|basic|preferred|required|desired|essential|key|job|technical|additional) )?${REQUIREMENT_NOUN},
      about you, who you are, the (?:person|candidate), candidate profile, (?:licen[sc]\\w+|certifications?)(?: (?:and|&) \\w+)?,
      (?:required |preferred )?(?:education|experience|knowledge)(?:(?:,\\s| and | & |/)\\w+){0,2}, you should have,
      what you(?:'ll| will)? (?:need|bring|have), (?:what|who) we(?:'re| are) looking for, you(?:'ll| will)? (?:have|bring|need),
      (?:must|nice|good)[ -](?:to[ -])?haves?, essential, desirable, preferred, required, bonus points,
      person specification, (?:the )?ideal candidate, your (?:profile|background|toolkit|skills|experience), what it takes,
      you (?:might|may) be a [\\w ]{3,30}, (?:our )?tech stack,
      (?:ihr|dein|votre) profil, anforderungen, profil recherché, compétences, requisitos, perfil, qualificações
    `),
  ],
  [
    'duties',
    joinAlternatives(`
      (?:(?:key|main|your|job|essential|primary) )?(?:responsibilities|duties|tasks|functions)(?: (?:and|&) \\w+)?(?: of the \\w+| include)?,
      (?:about )?(?:the|this|your) (?:role|job|position|opportunity), what you(?:'ll| will) (?:do|be doing),
      (?:job|position|role) (?:description|summary|overview|purpose), summary, day[ -]to[ -]day, your impact,
      in (?:this|your) role\\W+you will,
      (?:ihre |deine )?aufgaben, (?:vos )?missions, funciones, responsabilidades, atividades
    `),
  ],
  [
    'benefits',
    joinAlternatives(`
      (?:(?:our|the|your|employee|company) )?(?:\\w+ (?:and|&) )?(?:benefits|perks)(?: (?:and|&) \\w+| include)?,
      (?:what )?we (?:can )?offer(?: you)?, our offer, life at [\\w ]{2,30}, the good stuff,
      what(?:'s| is) (?:in it for you|on offer), what you(?:'ll| will)? get, in return,
      why (?:join|work|you'll love)[\\w ]{0,30}, compensation, (?:total )?rewards, (?:the )?package, how to apply,
      (?:application|interview|hiring) process, equal (?:employment )?opportunit[\\w ]{1,20}, eeo statement,
      physical (?:demands|requirements), work(?:ing)? (?:conditions|environment),
      (?:was )?wir bieten(?: ihnen| dir)?, unser angebot, (?:nous offrons|avantages), (?:ofrecemos|se ofrece|oferecemos), benef[ií]cios
    `),
  ],
  [
    'employer',
    joinAlternatives(`
      about (?:us|the company|the team), about [\\w&.' -]{2,40}(?=:|$), who we are, our (?:mission|story|values|culture),
      company (?:overview|description), über uns, qui sommes-nous, sobre (?:nosotros|nós), quiénes somos
    `),
  ],
];

/** Phrases that mark a sentence about pay, benefits, legal notices or applying, wherever it stands. */
export const BOILERPLATE_PATTERN = new RegExp(
  `\\b${joinAlternatives(`
    ^(?:location|schedule|hours|shift|pay|job type|employment type|reports to|department|contact|closing date|industry|company\\s?\\w*|organization|ref\\w*) ?:,
    we (?:also )?(?:offer|provide), in return, on offer, you(?:'ll| will) (?:get|receive|enjoy), perks, salary,
    benefits (?:include|package), (?:full|great|excellent|comprehensive) benefits, competitive (?:pay|compensation|rate|wage),
    pay (?:range|rate), total compensation, \\d/(?:hour|hr|month|year), (?:per|an) (?:hour|annum)\\b, 40[13] ?\\(?[kb], (?:health|medical|dental|vision|life) (?:insurance|cover|assurance|benefits),
    dental\\W+(?:and )?vision, private (?:health|medical), paid (?:time off|holiday|vacation|training|sick), pto\\b,
    (?:annual|parental|sick|maternity) leave, (?:days|weeks)'? (?:of )?(?:holiday|vacation),
    (?:company|generous|workplace) pension,
    pension (?:scheme|plan|contribution), retirement (?:plan|savings), tuition (?:reimbursement|assistance), stock options,
    (?:sign.on|signing|annual|referral) bonus, (?:staff|employee) (?:discount|assistance), gym membership, free parking,
    wellness (?:account|program|stipend), (?:car|phone|tool|learning) (?:allowance|budget|stipend), not discriminate,
    equal (?:employment )?opportunit, affirmative action, regardless of, without regard, sexual orientation, veteran status,
    reasonable (?:accommodation|adjustment), (?:encourage|welcome)s? applica, committed to (?:diversity|equality|creating|building),
    background check, drug.(?:free|screen|test), e-verify, (?:authorized|eligible|right) to work, visa sponsorship,
    privacy (?:policy|notice), apply (?:now|today|online|at|by|via|with)\\b, ^to apply, (?:send|submit|email) (?:us )?(?:your|a) (?:cv|resume|application),
    please (?:contact|call|send|email|apply|note|visit|click), (?:more|further) (?:information|details), employment (?:agency|business),
    recruitment (?:agency|consultan), (?:full|free) training, training (?:is |will be )?(?:provided|given),
    career (?:progression|development|growth), (?:crb|dbs|criminal record) (?:check|disclosure), originally posted, hiring range,
    wir bieten, urlaub, vergütung, bewerbung, nous offrons, rémunération, mutuelle, ofrecemos, oferecemos, sal[aá]rio
  `)}`,
  'i',
);

const SKILL_CUE = joinAlternatives(`
  (?:experienced?|proficien(?:t|cy)|familiar(?:ity)?|skill(?:s|ed)|expert(?:ise)?|fluen(?:t|cy)|competen(?:t|ce|cy)) (?:in|with|of|using),
  (?:background|comfortable|confident|degree|diploma|certified|certification|trained|qualification) (?:in|with|using),
  (?:knowledge|understanding|command|use|grasp) of, exposure to, must know,
  \\w*(?:erfahrung|kenntnisse|umgang)(?:en)? (?:in|im|mit), (?:maîtrisez?|connaissances?)(?: d[eu]s?| en)?, expérience (?:en|avec),
  (?:experi[eê]ncia|conocimientos?|conhecimentos?|manejo|dom[ií]nio) (?:en|em|con|com|de|del)
`);

/** Matches a sentence that asks for a skill. */
export const SKILL_REQUEST_PATTERN = new RegExp(`\\b${SKILL_CUE}\\b`, 'i');

const HANDS_ON_VERB = '(?:repair|install|operate|perform|prepare|conduct|troubleshoot)s?';

/** Matches text that ends where a list of skills begins. */
export const LIST_INTRODUCTION_PATTERN = new RegExp(
  `\\b(?:${SKILL_CUE}|${HANDS_ON_VERB}|such as|including|using|use|e\\.g|ideally|preferably)(?:\\W+\\w{1,3})?\\W*$`,
  'i',
);

/** Matches a sentence that describes the job or the candidate. */
export const ROLE_STATEMENT_PATTERN =
  /\b(?:you(?:'ll| will| must| should)|must|require[sd]?|looking for|seeking|responsible for|candidate|this role|we (?:use|need|work with)|stack|hiring)\b/i;

/** Matches a sentence that states a requirement without naming its skills after a phrase such as "knowledge of". */
export const REQUIREMENT_PATTERN =
  /\b(?:required|essential|preferred|desirable|ideally|must|nice to have|an? (?:\w+ )?(?:plus|advantage)|years'? (?:of|in|experience)|(?:you|candidates?)(?:'ll| will| should)? (?:have|hold|know|need|bring))\b/i;

export const DUTY_PATTERN = /^you\b|\b(?:you(?:'ll|'d| will)|responsible for|duties|involves?|includes?|we use)\b/i;
