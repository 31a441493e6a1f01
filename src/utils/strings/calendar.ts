export const calendar = {
  earlier: 'Earlier month',
  later: 'Later month',
  weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
};
