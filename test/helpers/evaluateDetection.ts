import { mergeContracts } from '../../src/domain/insights/contracts';
import { detectContracts } from '../../src/domain/insights/detectContracts';
import { generateHousehold } from './generateHousehold';

/** A detected contract is correct if most of its payments belong to one generated contract. */
function findContractName({ payments }) {
  const names = payments.map(payment => payment.contractName).filter(Boolean);
  return names.length > payments.length / 2 ? names[0] : null;
}

/** Returns precision and recall on the households of `seedCount` seeds from `firstSeed`. */
export async function evaluateDetection(firstSeed, seedCount) {
  const counts = { correct: 0, detected: 0, expected: 0 };
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    const { today, payments, contractNames } = generateHousehold(seed);
    const contracts = mergeContracts(await detectContracts(payments), [], today);
    const detectedNames = contracts.map(findContractName);
    counts.correct += contractNames.filter(name => detectedNames.includes(name)).length;
    counts.detected += contracts.length;
    counts.expected += contractNames.length;
  }
  return { precision: counts.correct / counts.detected, recall: counts.correct / counts.expected };
}
