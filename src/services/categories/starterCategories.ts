import type { CategoryIconName } from '../../constants/categoryIcons';
import type { PALETTE } from '../../constants/colours';
import type { Language } from '../../types/primitives';

export interface StarterCategory {
  name: Record<Language, string>;
  icon: CategoryIconName;
  colour: keyof typeof PALETTE;
  /** Each value becomes a rule. Short names that occur inside other words are prefixes. */
  counterpartyContains?: string[];
  counterpartyStartsWith?: string[];
  purposeContains?: string[];
}

interface StarterGroup {
  name: Record<Language, string>;
  categories: StarterCategory[];
}

export const STARTER_GROUPS: StarterGroup[] = [
  {
    name: { de: 'Essen', en: 'Food' },
    categories: [
      {
        name: { de: 'Lebensmittel', en: 'Groceries' },
        icon: 'shopping-basket',
        colour: 'green',
        counterpartyContains: ['Edeka', 'Kaufland', 'Alnatura', 'Supermarkt', 'Bäckerei'],
        counterpartyStartsWith: ['Rewe', 'Aldi', 'Lidl', 'Penny', 'Netto'],
      },
      {
        name: { de: 'Essen gehen', en: 'Eating out' },
        icon: 'coffee',
        colour: 'coral',
        counterpartyContains: ['Restaurant', 'Café', 'Pizz', 'Lieferando', 'McDonald'],
      },
    ],
  },
  {
    name: { de: 'Zuhause', en: 'Home' },
    categories: [
      {
        name: { de: 'Wohnen', en: 'Housing' },
        icon: 'house',
        colour: 'teal',
        counterpartyContains: ['Hausverwaltung', 'Vonovia'],
        purposeContains: ['Miete', 'Hausgeld'],
      },
      {
        name: { de: 'Energie und Wasser', en: 'Utilities' },
        icon: 'zap',
        colour: 'amber',
        counterpartyContains: ['Stadtwerke', 'Vattenfall', 'EnBW'],
        counterpartyStartsWith: ['E.ON'],
      },
      {
        name: { de: 'Internet und Handy', en: 'Internet and phone' },
        icon: 'wifi',
        colour: 'blue',
        counterpartyContains: ['Telekom', 'Vodafone', 'Telefónica'],
      },
      {
        name: { de: 'Haushalt', en: 'Household' },
        icon: 'sofa',
        colour: 'violet',
        counterpartyContains: ['IKEA', 'Bauhaus', 'Hornbach'],
      },
    ],
  },
  {
    name: { de: 'Unterwegs', en: 'Out and about' },
    categories: [
      {
        name: { de: 'Bus und Bahn', en: 'Transport' },
        icon: 'tram-front',
        colour: 'blue',
        counterpartyContains: [
          'DB Vertrieb',
          'DB Fernverkehr',
          'Verkehrsverbund',
          'Verkehrsbetriebe',
        ],
      },
      {
        name: { de: 'Auto', en: 'Car' },
        icon: 'car',
        colour: 'violet',
        counterpartyContains: ['Tankstelle', 'ADAC'],
        counterpartyStartsWith: ['Aral', 'Shell', 'Esso'],
      },
      {
        name: { de: 'Freizeit', en: 'Leisure' },
        icon: 'ticket',
        colour: 'plum',
        counterpartyContains: ['Kino', 'Eventim', 'Fitness', 'Thalia'],
      },
      {
        name: { de: 'Reisen', en: 'Travel' },
        icon: 'plane',
        colour: 'amber',
        counterpartyContains: ['Hotel', 'Booking.com', 'Airbnb', 'Lufthansa'],
      },
    ],
  },
  {
    name: { de: 'Leben', en: 'Living' },
    categories: [
      {
        name: { de: 'Abos und Medien', en: 'Subscriptions' },
        icon: 'tv',
        colour: 'plum',
        counterpartyContains: ['Netflix', 'Spotify', 'Rundfunk'],
      },
      {
        name: { de: 'Kleidung', en: 'Clothing' },
        icon: 'shirt',
        colour: 'violet',
        counterpartyContains: ['Zalando', 'Deichmann'],
        counterpartyStartsWith: ['H&M', 'C&A'],
      },
      {
        name: { de: 'Einkäufe', en: 'Shopping' },
        icon: 'shopping-bag',
        colour: 'coral',
        counterpartyContains: ['Amazon', 'MediaMarkt'],
      },
      {
        name: { de: 'Drogerie', en: 'Personal care' },
        icon: 'sparkles',
        colour: 'green',
        counterpartyContains: ['Drogerie', 'Rossmann'],
      },
      {
        name: { de: 'Gesundheit', en: 'Health' },
        icon: 'heart-pulse',
        colour: 'plum',
        counterpartyContains: ['Apotheke', 'Krankenkasse', 'Praxis'],
      },
      {
        name: { de: 'Kinder und Bildung', en: 'Children and education' },
        icon: 'graduation-cap',
        colour: 'blue',
        counterpartyContains: ['Kindergarten'],
        counterpartyStartsWith: ['Kita'],
      },
      {
        name: { de: 'Geschenke und Spenden', en: 'Gifts and donations' },
        icon: 'gift',
        colour: 'coral',
        purposeContains: ['Spende'],
      },
    ],
  },
  {
    name: { de: 'Finanzen', en: 'Finances' },
    categories: [
      {
        name: { de: 'Versicherungen', en: 'Insurance' },
        icon: 'shield',
        colour: 'violet',
        counterpartyContains: ['Versicherung', 'HUK-Coburg', 'Debeka'],
      },
      {
        name: { de: 'Sparen', en: 'Saving' },
        icon: 'piggy-bank',
        colour: 'teal',
        purposeContains: ['Sparplan'],
      },
      {
        name: { de: 'Bargeld', en: 'Cash withdrawals' },
        icon: 'banknote',
        colour: 'amber',
        counterpartyContains: ['Geldautomat'],
        purposeContains: ['Bargeldauszahlung'],
      },
      {
        name: { de: 'Steuern und Gebühren', en: 'Taxes and fees' },
        icon: 'receipt',
        colour: 'blue',
        counterpartyContains: ['Finanzamt', 'Bundeskasse'],
        purposeContains: ['Kontoführung'],
      },
      // A club receives these fees, and a household pays them.
      {
        name: { de: 'Mitgliedsbeiträge', en: 'Membership fees' },
        icon: 'users',
        colour: 'green',
        purposeContains: ['Mitgliedsbeitrag'],
      },
    ],
  },
  {
    name: { de: 'Einnahmen', en: 'Income' },
    categories: [
      {
        name: { de: 'Gehalt', en: 'Salary' },
        icon: 'briefcase',
        colour: 'teal',
        purposeContains: ['Gehalt', 'Bezüge'],
      },
      {
        name: { de: 'Zinsen', en: 'Interest' },
        icon: 'percent',
        colour: 'amber',
        purposeContains: ['Zinsen', 'Dividende'],
      },
      {
        name: { de: 'Weitere Einnahmen', en: 'Other income' },
        icon: 'coins',
        colour: 'blue',
        counterpartyContains: ['Familienkasse'],
      },
    ],
  },
];
