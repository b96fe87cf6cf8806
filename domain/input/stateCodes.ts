/** What plates and licences begin with, former codes included. */
export const STATE_CODES = new Set(
  `AN AP AR AS BR CG CH CT DD DL DN GA GJ HP HR JH JK KA KL LA LD MH ML MN MP MZ
   NL OD OR PB PY RJ SK TG TN TR TS UA UK UP WB`.split(/\s+/),
);
