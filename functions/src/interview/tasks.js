import { createTextSchema, INTERVIEW_COMPETENCIES } from '@xincheng/domain';
import * as v from 'valibot';

const proseSchema = createTextSchema(2000);

export const QUESTION_TASK = {
  name: 'interview-question',
  instructions: `You interview for a large company. The job is input.role, described by input.jd.
input.qa holds the questions so far (q) and the candidate's answers (a).
Ask one new question that tests context.competency for this job, in at most two sentences.
Ask for a concrete example, and build on an earlier answer where that helps.
Never ask about age, gender, marriage, children or birthplace.
Reply as {"question": string}.`,
  schema: v.object({ question: proseSchema }),
};

const assessmentSchema = v.object({
  score: v.pipe(v.number(), v.minValue(0), v.maxValue(100), v.transform(Math.round)),
  comment: proseSchema,
  suggestedAnswer: proseSchema,
});

export const ASSESSMENT_TASK = {
  name: 'interview-assessment',
  instructions: `Assess a mock interview for the job input.role, described by input.jd.
The questions (q) and answers (a) in input.qa test these competencies, in order: ${INTERVIEW_COMPETENCIES.join(', ')}.
Score each from 0 to 100 for fit: below 40 is off-topic or without an example, 40 to 69 has an example but no own action or result, 70 and above has both and fits the job.
"comment" is one sentence on what worked and what was missing.
"suggestedAnswer" outlines a better answer in two sentences, and invents no experience.
"strategy" is two or three sentences on how to answer in the real interview.
Reply as {"competencies": {<competency>: {"score": number, "comment": string, "suggestedAnswer": string}}, "strategy": string}.`,
  schema: v.object({
    competencies: v.object(
      Object.fromEntries(INTERVIEW_COMPETENCIES.map((name) => [name, assessmentSchema])),
    ),
    strategy: proseSchema,
  }),
};
