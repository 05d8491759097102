import type {
  Drug,
  DrugGroup,
  DrugUnit,
  Intervention,
  InterventionGroup,
  SyringeColor,
} from './catalogue';

// Codes are stored in jobs and exported, so they must never change.

export const INDUCTION_CODE = 'phea-induction';

const ARREST_DRUG_CODES = [
  'adrenaline-arrest',
  'amiodarone',
  'lidocaine',
  'calcium-chloride',
  'sodium-bicarbonate',
  'magnesium-sulphate',
];

function defineDrug(
  code: string,
  label: string,
  group: DrugGroup,
  unit: DrugUnit,
  color: SyringeColor | null = null,
): Drug {
  return {
    category: 'drug',
    code,
    label,
    unit,
    group,
    isPinned: false,
    color,
    isArrestDrug: ARREST_DRUG_CODES.includes(code),
    isHidden: false,
  };
}

function defineGroup(
  group: InterventionGroup,
  items: [code: string, label: string][],
): Intervention[] {
  return items.map(([code, label]) => ({
    category: 'intervention',
    code,
    label,
    group,
    isHidden: false,
  }));
}

const COMMON_DRUGS = [
  defineDrug('fentanyl', 'Fentanyl', 'Pain', 'micrograms', 'blue'),
  defineDrug('ketamine', 'Ketamine', 'Pain', 'mg', 'yellow'),
  defineDrug('rocuronium', 'Rocuronium', 'PHEA', 'mg', 'red'),
  defineDrug('txa', 'TXA', 'Trauma', 'g or mg'),
  defineDrug('morphine', 'Morphine', 'Pain', 'mg', 'blue'),
  defineDrug('midazolam', 'Midazolam', 'PHEA', 'mg', 'orange'),
  defineDrug('adrenaline-bolus', 'Adrenaline bolus', 'PHEA', 'micrograms', 'violet'),
  defineDrug('adrenaline-infusion', 'Adrenaline infusion', 'PHEA', 'mL/h', 'violet'),
  defineDrug('metaraminol', 'Metaraminol', 'PHEA', 'mg', 'violet'),
  defineDrug('ondansetron', 'Ondansetron', 'Pain', 'mg', 'salmon'),
  defineDrug('paracetamol', 'Paracetamol', 'Pain', 'g or mg'),
];

export const DEFAULT_DRUGS: Drug[] = [
  ...COMMON_DRUGS.map((drug) => ({ ...drug, isPinned: true })),
  defineDrug('ibuprofen', 'Ibuprofen', 'Pain', 'mg'),
  defineDrug('naloxone', 'Naloxone', 'Pain', 'micrograms'),
  defineDrug('methoxyflurane', 'Methoxyflurane', 'Pain', 'mL'),
  defineDrug('entonox', 'Entonox', 'Pain', 'no dose'),
  defineDrug('propofol', 'Propofol', 'PHEA', 'mg', 'yellow'),
  defineDrug('noradrenaline-infusion', 'Noradrenaline infusion', 'PHEA', 'mL/h', 'violet'),
  defineDrug('adrenaline-arrest', 'Adrenaline (arrest)', 'Cardiac', 'mg', 'violet'),
  defineDrug('amiodarone', 'Amiodarone', 'Cardiac', 'mg'),
  defineDrug('lidocaine', 'Lidocaine', 'Cardiac', 'mg', 'grey'),
  defineDrug('aspirin', 'Aspirin', 'Cardiac', 'mg'),
  defineDrug('atropine', 'Atropine', 'Cardiac', 'micrograms', 'green'),
  defineDrug('gtn', 'GTN', 'Cardiac', 'micrograms'),
  defineDrug('magnesium-sulphate', 'Magnesium sulphate', 'Cardiac', 'g or mg'),
  defineDrug('sodium-bicarbonate', 'Sodium bicarbonate 8.4%', 'Cardiac', 'mL'),
  defineDrug('co-amoxiclav', 'Co-amoxiclav', 'Trauma', 'g or mg'),
  defineDrug('calcium-chloride', 'Calcium chloride 10%', 'Trauma', 'mL'),
  defineDrug('sodium-chloride', 'Sodium chloride 0.9%', 'Trauma', 'mL'),
  defineDrug('hypertonic-saline', 'Hypertonic saline', 'Trauma', 'mL'),
  defineDrug('oxygen', 'Oxygen', 'Medical', 'L/min'),
  defineDrug('salbutamol', 'Salbutamol', 'Medical', 'mg'),
  defineDrug('ipratropium', 'Ipratropium', 'Medical', 'micrograms', 'green'),
  defineDrug('adrenaline-im', 'Adrenaline IM', 'Medical', 'micrograms', 'violet'),
  defineDrug('hydrocortisone', 'Hydrocortisone', 'Medical', 'mg'),
  defineDrug('chlorphenamine', 'Chlorphenamine', 'Medical', 'mg'),
  defineDrug('glucose', 'Glucose 10%', 'Medical', 'mL'),
  defineDrug('glucagon', 'Glucagon', 'Medical', 'mg'),
  defineDrug('diazepam', 'Diazepam', 'Medical', 'mg', 'orange'),
  defineDrug('benzylpenicillin', 'Benzylpenicillin', 'Medical', 'g or mg'),
];

export const DEFAULT_INTERVENTIONS: Intervention[] = [
  ...defineGroup('Airway and PHEA', [
    ['airway-adjunct', 'Airway adjunct'],
    ['supraglottic-airway', 'Supraglottic airway'],
    ['pre-oxygenation', 'Pre-oxygenation'],
    ['phea-checklist', 'PHEA checklist'],
    [INDUCTION_CODE, 'PHEA induction'],
    ['intubation-attempt', 'Intubation attempt'],
    ['tube-confirmed', 'Tube confirmed'],
    ['front-of-neck-access', 'Front-of-neck access'],
  ]),
  ...defineGroup('Breathing', [
    ['ventilator', 'Ventilator'],
    ['needle-decompression', 'Needle decompression'],
    ['thoracostomy-left', 'Thoracostomy left'],
    ['thoracostomy-right', 'Thoracostomy right'],
    ['chest-drain', 'Chest drain'],
  ]),
  ...defineGroup('Circulation', [
    ['iv-access', 'IV access'],
    ['io-access', 'IO access'],
    ['arterial-line', 'Arterial line'],
    ['central-line', 'Central line'],
    ['tourniquet-on', 'Tourniquet on'],
    ['tourniquet-off', 'Tourniquet off'],
    ['wound-packing', 'Wound packing'],
    ['pacing', 'Pacing'],
    ['cardioversion', 'Cardioversion'],
    ['thoracotomy', 'Thoracotomy'],
  ]),
  ...defineGroup('Blood products', [
    ['red-cells', 'Red cells'],
    ['plasma', 'Plasma'],
    ['whole-blood', 'Whole blood'],
  ]),
  ...defineGroup('Fractures', [
    ['pelvic-binder', 'Pelvic binder'],
    ['fracture-reduction', 'Fracture reduction'],
    ['splint', 'Splint'],
    ['nerve-block', 'Nerve block'],
  ]),
  ...defineGroup('Other', [
    ['ultrasound', 'Ultrasound'],
    ['12-lead-ecg', '12-lead ECG'],
    ['sedation', 'Sedation'],
    ['extrication', 'Extrication'],
    ['pre-alert', 'Pre-alert'],
  ]),
];
