/** Nouns that end the name of a skill or qualification, as in "ostomy care" and "crane certification". */
export const SKILL_NOUNS = `
accounting accreditation acquisition administration analysis analytics architecture assembly assessment assurance audit
auditing automation billing budgeting calibration care certificate certification coaching coding compliance
configuration control coordination costing counseling design development diagnostics diploma documentation drafting
editing engineering estimation evaluation fabrication forecasting governance handling imaging inspection installation
instruction integration intervention investigation law legislation license maintenance management mapping marketing
migration mitigation modeling monitoring negotiation nursing optimization planning preparation prevention processing
programming reconciliation recruitment registration regulation repair reporting research resolution safety sales sampling
scheduling screening security selling sourcing strategy surgery testing therapy tracking training troubleshooting tuning
validation verification welding writing teaching detection education extraction feeding
interpretation production provisioning removal replacement valuation credential endorsement
`;
