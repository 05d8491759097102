import type { GuideSection } from './guide-section';

export const PRINTERS_SECTION: GuideSection = {
  title: 'Printers',
  summary: 'Set-up, the shift check and printing',
  icon: 'printer',
  topics: [
    {
      heading: 'Adding a printer',
      text: 'SceneStamp prints to the Bixolon SPP-R310 and the Zebra ZQ220 Plus over Bluetooth. Switch the printer on, open Printers in Settings and tap Add printer. On an iPhone or iPad, first pair a Bixolon in the device’s Bluetooth settings.',
    },
    {
      heading: 'Shift check',
      text: 'It connects and reports the paper and battery, or says that the connection failed. Every print updates that result. Test page prints a short sample.',
    },
    {
      heading: 'Printing',
      text: 'Tap Print on a handover or report. It goes to the default printer, and if that fails you are offered your other one. Ticks, crosses and arrows print as words, and other alphabets in Latin letters. You are asked first if a symbol cannot be printed. Tap a saved printer for Use as default, Rename and Remove printer.',
    },
    {
      heading: 'If it does not print',
      text: '“Printer not found” means that it is off, out of range or in use by another phone. You are also told about “Paper out”, an open cover and “Low battery”. If Bluetooth is not allowed, tap Open settings. Share text works without a printer.',
    },
  ],
};
