// The list lengths are coprime, so the first 1,640 full names are distinct.
const FIRST_NAMES =
  'Maya Luis Ben Zoë Theo June Priya Sam Eli Ada Noor Owen Caleb Iris Mateo Hana Jonah Tessa Dev Wren Felix Nia Arlo Sofía Micah Leah Kai Ruby Omar Clara Silas Amara Finn Lena Rowan Esme Jude Talia Nico Hazel'.split(
    ' ',
  );
const LAST_NAMES =
  'Okafor Delgado Adler Castellan Hartmann Kimura Raman Whitlock Young Brandt Farouk Gale Thornbury Lindqvist Peñaloza Sato McAllister Voss Chaudhary Ellery Novak Abara Pruitt Ibáñez Underhill Rosen Makoa Tran Haddad Jessup Quill Diallo O’Rourke Sorensen Blackwood Fontaine Ostrander Mizrahi Esposito Winslow Yardley'.split(
    ' ',
  );
export const PATROLS = ['Otter', 'Wolf', 'Raven', 'Falcon'];
const NICKNAME_BY_FIRST_NAME: Partial<Record<string, string>> = { Mateo: 'Teo', Silas: 'Si' };

/** Every tenth scout is the sibling of an earlier one. */
export const getHouseholdIndex = (index: number) => (index % 10 === 9 ? index - 3 : index);

export function getSampleProfile(index: number, householdIndex = getHouseholdIndex(index)) {
  const firstName = FIRST_NAMES[index % FIRST_NAMES.length] ?? '';
  return {
    firstName,
    nickname: NICKNAME_BY_FIRST_NAME[firstName] ?? null,
    lastName: LAST_NAMES[householdIndex % LAST_NAMES.length] ?? '',
    patrol: PATROLS[index % PATROLS.length] ?? '',
  };
}
