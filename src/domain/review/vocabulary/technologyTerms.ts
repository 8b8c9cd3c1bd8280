export const TECHNOLOGY_TERMS = `
JavaScript=JS, TypeScript, Python, Java, C, C++, C#, Go=Golang, Rust, Ruby, PHP, Swift, Kotlin, Scala, R, Perl, Dart,
Elixir, Haskell, Clojure, Lua, Objective-C, MATLAB, VBA, Visual Basic, COBOL, Solidity, Bash, PowerShell, shell
scripting, scripting, SQL, T-SQL, PL/SQL, NoSQL, HTML=HTML5, CSS=CSS3, Sass=SCSS, XML, JSON, YAML, .NET=dotnet, ASP.NET,
Entity Framework, Node.js=Node JS, React=React.js, React Native, Angular=AngularJS, Vue=Vue.js,
Svelte, Next.js, Express.js, NestJS, jQuery, Redux, Tailwind CSS=Tailwind, Bootstrap, Webpack, Vite, Storybook,
Django, Flask, FastAPI, Spring Boot, Hibernate, Ruby on Rails, Laravel, Symfony, Flutter, SwiftUI, UIKit, Jetpack
Compose, iOS, Android, Xcode, Unity, Unreal Engine, GraphQL, gRPC, REST APIs=RESTful APIs=REST=RESTful, APIs, API design,
web services, WebSockets, OAuth, microservices, distributed systems, system design, software architecture, event-driven
architecture, design patterns, data structures, algorithms, object-oriented programming=OOP, functional programming,
concurrency, multithreading, embedded systems, firmware, RTOS, FPGA, Verilog, VHDL, microcontrollers, software
development, web development, mobile development, front-end=frontend, back-end=backend, full-stack=fullstack, responsive
design, accessibility, WCAG, performance tuning, performance optimization, query optimization, caching, code
reviews, pair programming, version control, Git, GitHub, GitHub Actions, GitLab, Bitbucket, Maven, Gradle, CMake,
test-driven development=TDD, behavior-driven development=BDD, domain-driven design=DDD, unit testing=unit tests,
integration testing=integration tests, test automation=automated testing=automated tests, manual testing, regression
testing, test cases, test plans, Selenium, Cypress, Playwright, Jest, JUnit, Pytest, Postman, Appium, JMeter, software
development life cycle=software development lifecycle=SDLC, DevOps, CI/CD=continuous integration=continuous delivery,
Jenkins, CircleCI, Docker, Kubernetes=K8s, Helm, Terraform, Ansible, Puppet, CloudFormation, infrastructure as code=IaC,
AWS=Amazon Web Services, Azure=Microsoft Azure, Azure DevOps, GCP=Google Cloud=Google Cloud Platform, serverless, cloud
computing, cloud infrastructure, containerization, virtualization, VMware, Hyper-V, Linux, Unix, macOS, Windows Server,
Windows 10, Windows 11, Nginx, observability, Prometheus, Grafana, Datadog, Splunk, site reliability engineering=SRE,
incident response, incident management, disaster recovery, PostgreSQL=Postgres, MySQL, SQL Server, Oracle, SQLite,
MongoDB, Redis, DynamoDB, Cassandra, Elasticsearch, Firebase, Kafka=Apache Kafka, RabbitMQ, relational databases,
database design, Spark=Apache Spark, PySpark, Hadoop, Airflow=Apache Airflow, DBT, Snowflake, BigQuery, Redshift,
Databricks, ETL, data pipelines, data warehousing=data warehouse, data modeling, data engineering, data governance, data
quality, data analysis=data analytics, data science, data mining, data cleaning, data visualization, big data, business
intelligence=BI, Power BI=PowerBI, Power Query, DAX, Tableau, Looker, Qlik, Alteryx, SAS, SPSS, Stata, dashboards,
statistics, statistical analysis, statistical modeling, predictive modeling, regression analysis, hypothesis testing,
time series, machine learning=ML, deep learning, artificial intelligence=AI, generative AI, large language models=LLMs,
natural language processing=NLP, computer vision, MLOps, TensorFlow, PyTorch, Keras, Scikit-learn, Pandas, NumPy,
Jupyter, cybersecurity=cyber security, information security, network security, penetration testing, vulnerability
management, threat modeling, encryption, SIEM, SOC 2, ISO 27001, NIST, OWASP, PCI DSS, identity and access
management=IAM, single sign-on=SSO, CISSP, CISM, CISA, Security+=CompTIA Security+, Network+=CompTIA Network+, CompTIA A+,
CCNA, CCNP, Cisco, TCP/IP, DNS, DHCP, VPN, LAN, WAN, VLANs, BGP, VoIP, firewalls, Active Directory, Group Policy, Intune,
ITIL, ServiceNow, help desk=helpdesk, service desk, technical support, desktop support, ticketing systems, system
administration, technical writing, technical documentation, SaaS=software as a service, Agile, Scrum, Kanban, Jira,
Confluence, sprint planning, user stories, acceptance criteria, requirements gathering, business analysis, user
acceptance testing=UAT, product management, product strategy, product discovery, product development, product analytics,
product roadmaps, roadmapping=roadmap, experimentation, A/B testing=A/B tests, Amplitude, Mixpanel, user research,
usability testing, user experience=UX, user interface=UI, UX design, UI design, interaction design, visual design,
product design, design systems, design thinking, information architecture, wireframing=wireframes,
prototyping=prototypes, user flows, journey mapping, Figma, Sketch, Miro, graphic design, motion graphics, typography,
illustration, animation, 3D modeling, Blender, Adobe Creative Suite=Adobe Creative Cloud, Photoshop=Adobe Photoshop,
Illustrator=Adobe Illustrator, InDesign=Adobe InDesign, After Effects, Premiere Pro, Lightroom, Final Cut Pro, Canva,
video editing, video production, photography, videography, storyboarding, print production
`;
