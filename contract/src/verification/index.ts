export const verificationProblems = {};
