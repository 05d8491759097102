import type { DoseUnit, Drug, Intervention, InterventionGroup } from './catalogue';

// Codes are stored in jobs and exported, so they must never change.

function defineDrug(code: string, label: string, unit: DoseUnit): Drug {
  return { category: 'drug', code, label, unit, isArrestDrug: false, isHidden: false };
}

function defineArrestDrug(code: string, label: string, unit: DoseUnit): Drug {
  return { ...defineDrug(code, label, unit), isArrestDrug: true };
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

export const DEFAULT_DRUGS: Drug[] = [
  defineDrug('fentanyl', 'Fentanyl', 'micrograms'),
  defineDrug('ketamine', 'Ketamine', 'mg'),
  defineDrug('rocuronium', 'Rocuronium', 'mg'),
  defineDrug('txa', 'TXA', 'g'),
  defineDrug('morphine', 'Morphine', 'mg'),
  defineDrug('adrenaline-bolus', 'Adrenaline bolus', 'micrograms'),
  defineDrug('adrenaline-infusion', 'Adrenaline infusion', 'mL/h'),
  defineDrug('midazolam', 'Midazolam', 'mg'),
  defineDrug('metaraminol', 'Metaraminol', 'mg'),
  defineDrug('propofol', 'Propofol', 'mg'),
  defineArrestDrug('calcium-chloride', 'Calcium chloride 10%', 'mL'),
  defineDrug('ondansetron', 'Ondansetron', 'mg'),
  defineDrug('paracetamol', 'Paracetamol', 'g'),
  defineDrug('naloxone', 'Naloxone', 'micrograms'),
  defineDrug('atropine', 'Atropine', 'micrograms'),
  defineDrug('adrenaline-im', 'Adrenaline IM', 'micrograms'),
  defineDrug('noradrenaline-infusion', 'Noradrenaline infusion', 'mL/h'),
  defineDrug('hypertonic-saline', 'Hypertonic saline', 'mL'),
  defineDrug('sodium-chloride', 'Sodium chloride 0.9%', 'mL'),
  defineDrug('glucose', 'Glucose 10%', 'mL'),
  defineDrug('co-amoxiclav', 'Co-amoxiclav', 'g'),
  defineDrug('hydrocortisone', 'Hydrocortisone', 'mg'),
  defineDrug('salbutamol', 'Salbutamol', 'mg'),
  defineDrug('aspirin', 'Aspirin', 'mg'),
  defineArrestDrug('adrenaline-arrest', 'Adrenaline (arrest)', 'mg'),
  defineArrestDrug('amiodarone', 'Amiodarone', 'mg'),
  defineArrestDrug('lidocaine', 'Lidocaine', 'mg'),
  defineArrestDrug('magnesium-sulphate', 'Magnesium sulphate', 'g'),
  defineArrestDrug('sodium-bicarbonate', 'Sodium bicarbonate 8.4%', 'mL'),
];

export const DEFAULT_INTERVENTIONS: Intervention[] = [
  ...defineGroup('Airway and PHEA', [
    ['airway-adjunct', 'Airway adjunct'],
    ['supraglottic-airway', 'Supraglottic airway'],
    ['pre-oxygenation', 'Pre-oxygenation'],
    ['phea-checklist', 'PHEA checklist'],
    ['phea-induction', 'PHEA induction'],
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
