/** English function words that the `stopword` list lacks. */
export const EXTRA_STOP_WORDS = `
above across against along alongside always among around below beyond does down during e.g either else etc every few i.e
including its just least less may near need no not off once one onto own per plus shall so three throughout toward two
four five six ten until upon us using via when whether why will within without yet you'll you're you've you'd we're we'll
we've we'd it's don't
already although anyone anywhere cannot everyone everything however itself otherwise perhaps something soon themselves
therefore thus together towards whilst whose yourself regarding depending
`;

/** Verbs of any job ad. They and their inflections never form a keyword, except inside a vocabulary term. */
export const GENERIC_VERBS = `
accept achieve act adapt add address adhere administer advise align analyze answer apply approve arrange assess assign
assist attend become begin believe bring build carry champion check choose close collaborate collect combine commit
communicate complete comply conduct consider contribute coordinate cover create deal define deliver demonstrate deploy
design desire determine develop diagnose direct document draft drive educate embrace enable encourage enforce engage
enhance enjoy ensure enter escalate establish evaluate exceed execute expand expect explain facilitate feel fill find
finish fit focus follow foster gain gather generate give go greet grow guide handle help hire hold identify implement
improve include increase influence inform inspect inspire install integrate interpret investigate involve join keep know
launch lead learn leverage liaise lift live look love maintain manage maximize meet monitor motivate move observe obtain
offer operate optimize organize oversee participate partner pass perform plan play possess prefer prepare present
prioritize process produce promote provide put raise reach read receive recommend record reduce relate repair replace
report represent require resolve respond review run seek sell send serve set shape share ship show sit solve speak spend
stand start stay strengthen submit succeed suit supervise support teach test think thrive track train translate travel
treat try turn understand undertake update use utilize verify visit walk want welcome win work write built led held
accelerate advocate anticipate automate bend calibrate coach compile connect convert craft cultivate emphasize empower
evolve explore forecast initiate iterate make mentor navigate negotiate nurture post pull push refine streamline take
transform troubleshoot access adjust assemble reconcile agree aim allow appoint appreciate arise articulate assume assure
attract chase click come contact continue discover discuss earn hear highlight hit interact introduce invite let
pursue recruit refer reflect rely remain retain satisfy select specify strive talk vary wish
`;

/** The other words of any job ad: adjectives, nouns, job titles, dates, abbreviations and places. */
export const GENERIC_WORDS = `
able accurate active additional advanced ambitious annual applicable appropriate available basic best better big broad
busy capable clean clear comfortable commercial common competent competitive complex comprehensive confident consistent
continuous core creative critical cross current daily dedicated deep demonstrable desirable detailed different
diverse due dynamic eager early easy effective efficient eligible energetic enthusiastic entire equivalent essential
excellent exceptional exciting existing expert extensive external extra familiar fast first flexible fluent formal
frequent fresh friendly full functional further future general genuine global good great hands happy hard heavy helpful
high higher ideal immediate important independent individual initial innovative internal international junior keen key
large latest local long low main major mandatory maximum mid minimum minor modern monthly multiple national native
necessary new next nice occasional ongoing open operational oral oriented outstanding overall paced particular passionate
permanent personal positive possible potential practical previous primary prior proactive professional proficient prompt
proper proud proven qualified quarterly quick rapid ready real recent recognized regional regular relevant reliable remote
responsible right robust routine safe scalable self senior several short similar simple skilled small smooth solid sound
special specific standard strategic strict strong successful suitable technical temporary thorough timely top typical
unique unrestricted valid various verbal weekly wide wider willing written accredited federal hybrid onsite
non multi ad hoc adequate corporate entry exploratory managerial meaningful natural seamless
significant superior actual aggressive amazing attractive autonomous aware beneficial bespoke bright brilliant calm
continual correct crucial driven fantastic final fundamental generous given highest honest huge hungry impressive
inclusive insufficient intermediate known largest limited logical medium minded minimal numerous original perfect
pragmatic profound prominent renowned resilient rich sharp single sized smart substantial superb sure talented tight
traditional true trusted urgent vibrant vital whole worldwide young experienced light literate

ability accordance accuracy activity advantage agency applicant application approach area aspect asset attitude background
base basis benefit bonus business candidate career challenge client colleague community company concept condition culture
customer day deadline decision degree department description detail discipline duty effort employee employer employment
end environment equipment event example experience expertise exposure facility family field firm fluency framework goal
group growth guideline home hour idea impact industry information initiative insight interest issue item job kind
knowledge language level life line location lot manner market matter member method methodology mindset mission month
morning night number objective office opportunity order others outcome ownership package part party people person phone
place platform point policy position practice principle priority problem procedure product proficiency program progress
project protocol purpose qualification quality question range request resource result role scale schedule scope sector
sense service setting shift site skill software solution someone stack staff stage stakeholder state status subject
success suite summary system task team technique technology term thing time title today tool type unit user value variety
volume week weekend willingness workplace world year evening ethic player starter lb pound email teammate
workflow tooling component capability feature finding function instruction metric operation peer rule trend
action charge committee compensation form measure need rate reward toolset organization acumen ambition amount aptitude atmosphere
autonomy award awareness chance choice circumstance commission context country course criteria date deliverable
difficulty division element emphasis enthusiasm factor feedback history holiday incentive input interview journey list
name note opinion option overview passion pay period personnel perspective phase pride prospect reason reference
reputation respect section session situation strength style topic vacancy view wage way website yes million billion
charitable lunch snack voucher wellbeing

accountant administrator advisor agent analyst apprentice architect assistant associate chef clerk consultant contractor
coordinator designer developer director doctor driver electrician engineer executive founder graduate head intern leader
manager mechanic nurse officer operative operator owner parent physician provider pupil representative resident scientist
specialist supervisor teacher technician therapist trainee vendor worker child children

Monday Tuesday Wednesday Thursday Friday Saturday Sunday January February March April June July August September October
November December ASAP CEO CFO COO CTO CIO SVP CV DOE EEO EOE FTE OTE PTO PRN TBD USD GBP EUR INR LPA CTC EST PST CST GMT
CET DBS LLC LLP Inc Ltd GmbH FTSE NYSE NASDAQ LinkedIn WhatsApp CRB PVG PQE FTC CPD SME PDF URL PIN NHS FAQ

UK USA EU UAE EMEA APAC LATAM DACH ANZ NYC America American Europe European Asia Africa Australia Canada England Scotland
Wales Ireland India Germany France Spain Singapore United Kingdom north south east west northeast northwest southeast
southwest midwest central county city downtown region Alabama Alaska Arizona Arkansas California Carolina Colorado
Connecticut Dakota Delaware Florida Georgia Hampshire Hawaii Idaho Illinois Indiana Iowa Jersey Kansas Kentucky Louisiana
Maine Maryland Massachusetts Mexico Michigan Minnesota Mississippi Missouri Montana Nebraska Nevada Ohio Oklahoma Oregon
Pennsylvania Tennessee Texas Utah Vermont Virginia Washington Wisconsin Wyoming York Ontario London
`;

/** The counterpart of `GENERIC_WORDS` for German, French, Spanish and Portuguese ads. */
export const FOREIGN_GENERIC_WORDS = `
abgeschlossene abgeschlossenes Bereich Berufserfahrung Erfahrung Erfahrungen fundierte idealerweise Kenntnisse
mehrjährige sichere sicherer sowie Umgang vergleichbare Vorteil wünschenswert Wort Schrift
an ans atout bonne connaissance compétence exigée idéalement maîtrise maîtrisez outil logiciel souhaitée courant CDI CDD
año alto avanzado conocimiento deseable dominio experiencia imprescindible manejo mínima mínimo nivel valorable
ano avançado conhecimento desejável diferencial vivência
`;
