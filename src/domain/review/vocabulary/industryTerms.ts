/** Logistics, manufacturing, engineering, building trades, hospitality and site services. */
export const INDUSTRY_TERMS = `
supply chain, supply chain management, procurement, purchasing, purchase orders, strategic sourcing, category
management, demand planning, production planning, capacity planning, S&OP, MRP, inventory management, inventory control,
stock control, stock rotation, stocktaking=stock takes, cycle counting=cycle counts, replenishment, warehouse
management, warehouse operations, WMS=warehouse management system, TMS=transportation management system=transport
management system, order fulfillment=order fulfilment, order picking, picking and packing, packing, shipping and
receiving, loading and unloading, cross-docking, material handling, manual handling, forklift=fork lift, reach truck,
counterbalance, pallet jacks, RF scanners, dispatching, route planning, route optimization, fleet management, freight
forwarding, air freight, ocean freight=sea freight, LTL, FTL, 3PL=third-party logistics, last-mile delivery, cold chain,
customs clearance, import/export=import and export, Incoterms, bills of lading, letters of credit, EDI, hazmat=hazardous
materials, dangerous goods, CDL=commercial driver's license, HGV, Driver CPC, tachograph, DOT regulations, hours of
service, pre-trip inspections, defensive driving, driver's license=driving license, APICS, CPIM, CSCP, CIPS,

Lean, lean manufacturing, Six Sigma, Lean Six Sigma, Green Belt, Black Belt, Kaizen, 5S, value stream mapping, root
cause analysis=RCA, FMEA, statistical process control=SPC, CAPA, PPAP, APQP, quality control=QC, quality assurance=QA,
quality management, ISO 9001, ISO 13485, ISO 14001, ISO 45001, GMP=Good Manufacturing Practice=cGMP, CNC, CNC machining,
machining, milling, lathes, grinding, G-code, injection molding, 3D printing, fabrication, sheet metal, MIG, TIG, MIG
welding, TIG welding, stick welding, arc welding, plasma cutting, micrometers, calipers, GD&T, blueprints, blueprint
reading, schematics, wiring diagrams, technical drawings, engineering drawings, CAD=computer-aided design, AutoCAD,
SolidWorks, CATIA, Creo, ANSYS, Revit, Civil 3D, SketchUp, BIM, GIS, ArcGIS, Simulink, LabVIEW, finite element
analysis=FEA, CFD, thermodynamics, design for manufacturing=DFM, PCB design, circuit design, oscilloscopes, mechanical
engineering, electrical engineering, civil engineering, structural engineering, chemical engineering, industrial
engineering, PLCs=programmable logic controllers, SCADA, HMI, VFDs=variable frequency drives, Allen-Bradley, robotics,
instrumentation, hydraulics, pneumatics, conveyors, pumps, compressors, gearboxes, preventive maintenance=preventative
maintenance, predictive maintenance, CMMS, fault finding, diagnostics, wiring, conduit, conduit bending, motor controls,
control panels, switchgear, transformers, three-phase, high voltage, low voltage, multimeters, fire alarms, fiber optics,
solar PV, NEC=National Electrical Code, 18th Edition, journeyman license, lockout/tagout=LOTO, HVAC, refrigeration, air
conditioning, heat pumps, boilers, chillers, furnaces, ductwork, EPA 608, Gas Safe, plumbing, pipefitting=pipe fitting,
drainage, water heaters, backflow prevention, carpentry, joinery, framing, drywall, plastering, roofing, tiling, flooring,
painting, masonry, bricklaying, formwork, scaffolding, rigging, excavation, heavy equipment, power tools, hand tools,
surveying, estimating, cost estimation, construction management, site management, change orders, submittals, RFIs,
building codes, building regulations, Procore, Primavera P6, Bluebeam, LEED, OSHA, OSHA 10, OSHA 30, health and safety,
PPE=personal protective equipment, working at height, confined spaces, method statements, COSHH, NEBOSH, IOSH, CSCS,
SMSTS, IPAF, ASE, engine repair, brakes, transmissions, wheel alignment, landscaping, irrigation, horticulture, pest
control,

food safety, food hygiene, food preparation, food handling, HACCP, ServSafe, allergens, menu planning, menu development,
food costing, portion control, knife skills, cooking, baking, pastry, butchery, catering, fine dining, food and
beverage, bartending, mixology, sanitation, front desk, front of house, guest services, reservations, housekeeping,
revenue management, night audit, CCTV, access control, surveillance, emergency response, fire safety, incident
reporting=incident reports
`;
