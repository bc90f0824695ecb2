import type { Database } from '../../database/database';
import {
  listRuleSubjects,
  saveRuleAssignments,
  type RuleAssignment,
} from '../../database/ruleMatchRepository';
import { listRules } from '../../database/ruleRepository';
import { createRuleMatcher } from '../../domain/rules';
import { createTimeSlicer } from '../../utils/scheduling';

const CHUNK_SIZE = 1000;

/**
 * Runs the rules on every transaction whose category the user did not choose. One that no rule
 * matches any more becomes uncategorised. Returns the number of changed categories.
 */
export async function applyRules(database: Database): Promise<number> {
  const findRule = createRuleMatcher(await listRules(database));
  const slicer = createTimeSlicer();
  const assignments: RuleAssignment[] = [];
  let changedCount = 0;
  let subjects = await listRuleSubjects(database, 0, CHUNK_SIZE);
  while (subjects.length > 0) {
    for (const subject of subjects) {
      const { categoryId = null, id: ruleId = null } =
        findRule(subject.searchText, subject.amountMinor) ?? {};
      if (categoryId !== subject.categoryId || ruleId !== subject.ruleId) {
        assignments.push({ id: subject.id, categoryId, ruleId });
        changedCount += Number(categoryId !== subject.categoryId);
      }
    }
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
    subjects = await listRuleSubjects(database, subjects[subjects.length - 1].id, CHUNK_SIZE);
  }
  await saveRuleAssignments(database, assignments);
  return changedCount;
}
