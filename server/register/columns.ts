import type { City } from '../core/loadedCity/city';
import type { Tables } from '../db/tables';
import { each, type Column, type Columns } from '../sheets/columns';

export type Field = keyof Tables['register'];

const holders = ['Consumer', 'Customer', 'Cons', 'Cust', 'Account', 'Acct', 'Acc', 'A/C', 'Subscriber'];
const people = [...holders, 'Owner', 'Account Holder'];
const mobiles = each(['Mobile', 'Mob', 'Cell', 'Mobile Phone', 'Cell Phone'], ['', 'No']);

const columns: Columns<Field> = {
  number: {
    title: 'Consumer No',
    names: [
      [
        ...each([...holders, 'Connection', 'Conn'], ['No', 'ID', 'Code']),
        ...each(['صارف', 'کنزیومر', 'اکاؤنٹ'], ['نمبر']),
      ],
      // "Bill No" is left for the user to choose, as it is often a new number each month.
      ['Account', 'CAN', 'Consumer Account No', 'Ref No', 'Reference No', 'حوالہ نمبر'],
    ],
    isRequired: true,
    isCode: true,
  },
  name: {
    title: 'Name',
    names: [
      [...each([...people, 'Full'], ['Name']), ...each(['Name of'], people), 'نام', 'صارف کا نام', 'نام صارف'],
      ['Account Title', 'Account Holder'],
    ],
    isRequired: true,
  },
  mobile: {
    title: 'Mobile',
    names: [
      [...each(['', 'Registered', ...people], mobiles), ...each(mobiles, ['SMS']), 'موبائل', 'موبائل نمبر'],
      [
        ...each(['', ...people], each(['Phone', 'Ph', 'Contact', 'WhatsApp'], ['', 'No'])),
        'فون',
        'فون نمبر',
        'رابطہ نمبر',
      ],
      each(['Telephone', 'Tel'], ['', 'No']),
    ],
    isCode: true,
  },
  address: {
    title: 'Address',
    names: [[...each([...holders, 'Service', 'Billing', 'Postal', 'Property', 'Full'], ['Address']), 'Addr', 'پتہ']],
    hasParts: true,
  },
};

const classColumn: Column = {
  title: 'Class',
  names: [[...each(['', ...holders], ['Class', 'Category']), 'کیٹیگری', 'زمرہ']],
};

export const columnsFor = ({ hasClasses }: Pick<City, 'hasClasses'>): Columns<Field> =>
  hasClasses ? { ...columns, class: classColumn } : columns;
