import { PALETTE } from '../../constants/colours';
import { insertCategory } from '../../database/categoryRepository';
import type { Database } from '../../database/database';
import { insertGroup } from '../../database/groupRepository';
import { insertRules, type RuleFields } from '../../database/ruleRepository';
import type { Language } from '../../types/primitives';
import type { RuleField, RuleOperator } from '../../types/rule';
import { STARTER_GROUPS, type StarterCategory } from './starterCategories';

const ACCOUNT_GROUP_NAMES: Record<Language, string[]> = {
  de: ['Alltag', 'Sparen'],
  en: ['Everyday', 'Savings'],
};

function buildStarterRules(starter: StarterCategory, categoryId: string): RuleFields[] {
  const buildRules = (
    field: RuleField,
    operator: RuleOperator,
    values: string[] = [],
  ): RuleFields[] => values.map(value => ({ field, operator, value, categoryId, isEnabled: true }));
  return [
    ...buildRules('counterparty', 'startsWith', starter.counterpartyStartsWith),
    ...buildRules('counterparty', 'contains', starter.counterpartyContains),
    ...buildRules('purpose', 'contains', starter.purposeContains),
  ];
}

/** Fills a new database with account groups, categories and rules in `language`. */
export function insertStarterData(database: Database, language: Language): Promise<void> {
  return database.runAtomically(async scope => {
    for (const name of ACCOUNT_GROUP_NAMES[language]) {
      await insertGroup(scope, 'account', name);
    }
    const rules: RuleFields[] = [];
    for (const starterGroup of STARTER_GROUPS) {
      const group = await insertGroup(scope, 'category', starterGroup.name[language]);
      for (const starter of starterGroup.categories) {
        const category = await insertCategory(scope, {
          groupId: group.id,
          name: starter.name[language],
          icon: starter.icon,
          colour: PALETTE[starter.colour],
          budget: null,
        });
        rules.push(...buildStarterRules(starter, category.id));
      }
    }
    // Purpose rules rank first, so that a salary from a supermarket chain is not groceries.
    await insertRules(scope, [
      ...rules.filter(rule => rule.field === 'purpose'),
      ...rules.filter(rule => rule.field !== 'purpose'),
    ]);
  });
}
