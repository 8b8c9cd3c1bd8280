import type { TemplateExample } from '../template';

export const example: TemplateExample = {
  personal: {
    headline: 'Staff Software Engineer, Distributed Systems',
    objective:
      'Backend engineer with fifteen years of building storage, streaming and billing systems that stay up under load. Looking for a principal role that combines hands-on design with raising the engineering standard across teams.',
    declaration: 'I confirm that the information above is true and complete.',
  },
  experience: [
    {
      role: 'Staff Software Engineer',
      company: 'Quillstone Cloud',
      location: 'Seattle',
      startMonth: '2022-04',
      endMonth: null,
      current: true,
      details: [
        'Designed a multi-region event store that handles 2.4 million writes per second at 99.995% availability.',
        'Cut compute spend by $3.1M a year with tiered storage and workload-aware autoscaling.',
        'Led the migration of 180 services to a shared deployment platform with no customer-facing downtime.',
        'Chair the architecture review group for 140 engineers; mentored seven to senior level.',
      ],
    },
    {
      role: 'Senior Software Engineer',
      company: 'Marlowe Freight',
      location: 'Portland',
      startMonth: '2018-01',
      endMonth: '2022-03',
      current: false,
      details: [
        'Rebuilt route pricing in Go, lowering p99 latency from 900 ms to 70 ms for 12,000 daily shippers.',
        'Built the change-data-capture pipeline that feeds finance, search and forecasting from one source.',
        'Reduced overnight pages by 68% by defining service-level objectives for 30 services.',
        'Led six engineers through a two-year split of the core monolith, delivered one quarter early.',
      ],
    },
    {
      role: 'Software Engineer II',
      company: 'Tessellate Health',
      location: 'San Diego',
      startMonth: '2014-06',
      endMonth: '2017-12',
      current: false,
      details: [
        'Wrote the records API that connects 220 clinics and serves nine million patient charts.',
        'Added field-level encryption and audit logging; passed three external audits with no findings.',
        'Shortened the release cycle from monthly to daily with contract tests and staged rollouts.',
        'Partitioned a 40 TB database without downtime, cutting median chart load time by half.',
      ],
    },
    {
      role: 'Software Engineer',
      company: 'Brightkeel Labs',
      location: 'San Diego',
      startMonth: '2011-07',
      endMonth: '2014-05',
      current: false,
      details: [
        'Developed usage metering and invoicing for a platform that grew from 300 to 8,000 customers.',
        'Moved nightly reports to incremental jobs, reducing run time from seven hours to 25 minutes.',
        'Automated database failover and wrote the first on-call handbook for a team of twenty.',
      ],
    },
  ],
  education: [
    {
      degree: 'MS Computer Science',
      institution: 'Cascade Ridge University',
      startMonth: '2009-09',
      endMonth: '2011-06',
      current: false,
      grade: 'GPA 3.9',
    },
    {
      degree: 'BS Computer Engineering',
      institution: 'Alder Valley State University',
      startMonth: '2005-09',
      endMonth: '2009-06',
      current: false,
      grade: 'GPA 3.8',
    },
  ],
  projects: [
    {
      name: 'Driftlog',
      role: 'Maintainer',
      tech: 'Rust, Raft',
      description:
        'Embeddable replicated log with deterministic simulation tests; 90 contributors and 40 production users.',
    },
    {
      name: 'Plansight',
      role: 'Author',
      tech: 'TypeScript, PostgreSQL',
      description: 'Query plan viewer that flags missing indexes and regressions during code review.',
    },
  ],
  skills: [
    { name: 'Go', level: 5 },
    { name: 'Rust', level: 4 },
    { name: 'Java', level: 4 },
    { name: 'Python', level: 0 },
    { name: 'TypeScript', level: 0 },
    { name: 'PostgreSQL', level: 5 },
    { name: 'Kafka', level: 0 },
    { name: 'Redis', level: 0 },
    { name: 'Kubernetes', level: 0 },
    { name: 'Terraform', level: 0 },
    { name: 'gRPC', level: 0 },
    { name: 'Observability', level: 0 },
    { name: 'Capacity planning', level: 0 },
    { name: 'Incident command', level: 0 },
    { name: 'System design', level: 0 },
  ],
  achievements: [
    { year: '2025', text: 'Keynote speaker, Pacific Systems Conference, on testing consensus protocols' },
    { year: '2023', text: 'Quillstone Engineering Award for the multi-region event store' },
  ],
  languages: [
    { name: 'English', proficiency: 'native' },
    { name: 'Malayalam', proficiency: 'fluent' },
    { name: 'Spanish', proficiency: 'conversational' },
  ],
  hobbies: [{ text: 'Sea kayaking' }, { text: 'Chess' }, { text: 'Restoring film cameras' }],
};
