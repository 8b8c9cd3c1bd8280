/** Health care, laboratory work, social work and education. */
export const CARE_TERMS = `
Registered Nurse=RN, Licensed Practical Nurse=LPN, Licensed Vocational Nurse=LVN, Certified Nursing Assistant=CNA, Nurse
Practitioner, BSN=Bachelor of Science in Nursing, MSN=Master of Science in Nursing, NCLEX, NMC, HCPC, GMC, AHPRA, CQC,
Joint Commission, BLS=Basic Life Support, ACLS=Advanced Cardiac Life Support=Advanced Cardiovascular Life Support,
PALS=Pediatric Advanced Life Support, NRP, TNCC, CCRN, CPR=cardiopulmonary resuscitation, first aid, EMT=Emergency
Medical Technician, Care Certificate, HIPAA, electronic health records=electronic medical records=EHR=EMR, Epic, Cerner,
Meditech, Athenahealth, Pyxis, patient care, patient assessment, patient education, patient safety, patient advocacy,
patient monitoring, patient intake, care planning=care plans=plans of care, care coordination, case management, discharge
planning, treatment planning=treatment plans, clinical documentation, clinical governance, charting, evidence-based
practice, person-centered care, medication administration, medication management, IV therapy=intravenous therapy, IV
insertion, infusions, injections, immunizations=vaccinations, phlebotomy, venipuncture=venepuncture, cannulation,
catheterization, catheter care, central lines, wound care, pain management, infection control, infection prevention,
aseptic technique, sterilization, vital signs, triage, telemetry, ECG=EKG, cardiac monitoring, hemodynamic monitoring,
ventilator management, mechanical ventilation, airway management, sedation, anesthesia, dialysis, chemotherapy, critical
care, ICU=intensive care=intensive care unit, NICU, PACU, acute care, primary care, urgent care, long-term care,
palliative care, end-of-life care, hospice, home health, dementia care, personal care, activities of daily living=ADLs,
emergency department=emergency room, operating room, medical-surgical=med-surg, labor and delivery, pediatrics,
geriatrics, oncology, cardiology, orthopedics, neurology, obstetrics, midwifery, radiology, radiography, X-rays, MRI, CT,
ultrasound, rehabilitation, physical therapy=physiotherapy, occupational therapy, speech therapy, manual therapy,
exercise prescription, gait training, nutrition, anatomy, physiology, pharmacology, dispensing, compounding, medical
terminology, medical billing, medical coding, medical records, ICD-10, CPT, insurance verification, prior
authorizations, revenue cycle, Medicare, Medicaid, moving and handling, specimen collection, quality improvement, public
health, epidemiology, biostatistics, clinical trials, clinical research, Good Clinical Practice, pharmacovigilance,
regulatory affairs, FDA, GLP=Good Laboratory Practice, PCR, qPCR, ELISA, HPLC, chromatography, mass spectrometry, flow
cytometry, microscopy, cell culture, Western blotting, molecular biology, microbiology, biochemistry, bioinformatics,
sample preparation, LIMS, animal handling, mental health, behavioral health, substance abuse, counseling, psychotherapy,
psychology, CBT=cognitive behavioral therapy, ABA=applied behavior analysis, motivational interviewing, crisis
intervention, de-escalation, trauma-informed care, social work, LCSW, MSW, safeguarding, child protection, child
welfare, community outreach, learning disabilities, autism, personal training, strength and conditioning,

lesson planning=lesson plans, classroom management, behavior management, curriculum development, curriculum design,
National Curriculum, Common Core, schemes of work, differentiated instruction, differentiation, small-group instruction,
formative assessment, summative assessment, student assessment, student engagement, progress monitoring, project-based
learning, inquiry-based learning, play-based learning, blended learning, social-emotional learning=SEL, special
education, special educational needs=SEN, IEPs=individualized education programs=individualized education plans, 504
plans, MTSS, PBIS, ESL=English as a second language, English language learners=ELL, EAL, TEFL, TESOL, CELTA,
QTS=Qualified Teacher Status, PGCE, teaching license, teaching certificate=teaching certification, teaching
credential, early childhood education, child development, EYFS=Early Years Foundation Stage, Key Stage 1=KS1, Key Stage
2=KS2, Key Stage 3=KS3, Key Stage 4=KS4, International Baccalaureate=IB, Advanced Placement, Montessori, phonics, guided
reading, literacy, numeracy, STEM, mathematics=math, algebra, geometry, calculus, physics, chemistry, biology, pedagogy,
pastoral care, parent communication, academic advising, instructional design, e-learning, educational technology,
LMS=learning management system, Google Classroom, Moodle, Blackboard, PowerSchool, Articulate Storyline
`;
