import {evaluatePhrases} from './labeledPhrases';

test.each(['tuning', 'heldOut'] as const)(
  'suggests an accepted picture for at least 90%% of the %s phrases',
  set => {
    const results = evaluatePhrases(set);
    const correctCount = results.filter(({isCorrect}) => isCorrect).length;
    expect(correctCount / results.length).toBeGreaterThanOrEqual(0.9);
  },
);
