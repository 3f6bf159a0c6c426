import { howFound, indexOfTexts, shown } from './support';

test.each([
  ['INSURANCE car', 'Car insurance'],
  ['ins ca', 'Car insurance'],
  ['car,insurance', 'Insurance for the car'],
  ['electricite', 'Électricité'],
  ['e\u0301lectricite\u0301', 'Électricité'],
  ['Électricité', 'E\u0301lectricite\u0301'],
  ['banos', 'Limpieza de baños'],
  ['¿revisión?', 'Revision'],
  ['maindoeuvre', 'Main-d’œuvre'],
  ["main-d'oeuvre", 'Main-d’ŒUVRE'],
  ['d’œuvre', "Main-d'oeuvre"],
  ['dʼoeuvre', "Main-d'oeuvre"],
  ['eau', 'Facture d’eau'],
  ['strasse', 'Hauptamt Straße'],
  ['caesar', 'Cæsar'],
  ['moms', 'Mom’s pills'],
  ['ｗｉｆｉ', 'Wi-Fi'],
  ['wi-fi', 'WiFi'],
  ['wi fi', 'WiFi'],
  ['wif', 'Router | The Wi-Fi password'],
  ['ac', 'A/C service'],
  ['a/c', 'AC service'],
  ['creditcard', 'Bank | Pay the credit card'],
  ['creditca', 'Credit card'],
  ['renew pass port', 'Passport renewal'],
  ['ka01ab1234', 'KA 01 AB 1234'],
  ['ka 01ab', 'KA 01 AB 1234'],
  ['KA-01-AB-1234', 'ka01ab1234'],
  ['ab 1234', 'KA01AB1234'],
  ['ka01ab12', 'Parking | For KA 01 AB 1234'],
  ['500mg', 'Metformin | 500 mg'],
  ['2,5 mg', 'Ramipril 2.5mg'],
  ['1840', 'Bill | Was ₹1,840.50'],
  ['7190', 'Bill | Consumer 4471902'],
  ['447 1902', 'Bill | Consumer 4471902'],
  ['987 654 3210', 'Tenant | +919876543210'],
  ['+91 98765-43210', 'Tenant | +919876543210'],
  ['6543', 'Plumber | 98765 43210'],
  ['0612345678', 'Plombier | 06.12.34.56.78'],
  ['४४७१९०२', 'Bill | 4471902'],
  ['71902', 'బిల్లు | ౪౪౭౧౯౦౨'],
  ['दस्तावेज', 'दस्तावेज़'],
  ['\u095eीस', 'स्कूल फीस'],
  ['फ\u093cीस', 'स्कूल \u095eीस'],
  ['पांच', 'पाँच'],
  ['बिल', 'पानी का बिल।'],
  ['क्षमा', 'क्\u200dषमा'],
  ['పాస్పోర్ట్', 'పాస్\u200cపోర్ట్'],
  ['పాస్\u200cపోర్ట్', 'పాస్పోర్ట్'],
  ['పై', 'ప\u0c46\u0c56పు'],
  ['💊', 'Pills 💊'],
  ['pills 🙂', '💊Pills'],
  ['gym💪time', 'Gym💪time'],
  ['constructor', 'Pay the constructor'],
  ['__proto__', 'Old __proto__'],
  ['pass\u00a0\t\nport', 'Passport'],
])('%s finds %s as typed', (typed, record) => {
  expect(howFound(typed, record)).toBe('as typed');
});

test.each([
  ['pasport', 'Passport'],
  ['passprot', 'Passport'],
  ['apssport', 'Passport'],
  ['rnet', 'Rent'],
  ['elcetr', 'Electricity'],
  ['elcetricty', 'Electricity'],
  ['car insurence', 'Car insurance'],
  ['swfit 1234', 'Swift | KA 01 AB 1234'],
  ['creditcrad', 'Credit card'],
  ['wify', 'Wi-Fi'],
  ['l’électricité', 'Électricité'],
  ['बिजलि', 'बिजली'],
  ['కరంటు', 'కరెంటు'],
])('%s finds %s as a close match', (typed, record) => {
  expect(howFound(typed, record)).toBe('closely');
});

test.each([
  ['port', 'Passport'],
  ['car zebra', 'Car insurance'],
  ['gaz', 'Gas'],
  ['pazzprt', 'Passport'],
  ['elcetrcty bil', 'Water bill'],
  ['ilcetrcty', 'Electricity'],
  ['a/c', 'Agreement copy'],
  ['themet', 'Gas | Read the meter'],
  ['पानी', 'पैन कार्ड'],
  ['पैन', 'पानी का बिल'],
  ['పె', 'పైపు'],
  ['4471903', 'Bill | 4471902'],
  ['902', 'Bill | 4471902'],
  ['ka01ac1234', 'KA 01 AB 1234'],
  ['25 mg', 'Ramipril 2.5 mg'],
  ['125', 'Digoxin 0.125 mg'],
  ['constructor', 'Passport'],
  ['__proto__ toString', 'Gas'],
  ['.*', 'Passport'],
  ['"); --', 'Passport "); --'],
  ['%', '50%'],
  ['   ', 'Passport'],
  ['\u200d\u0301\ud83d', 'Passport'],
  ['🙂', 'Pills 💊'],
])('%s does not find %s', (typed, record) => {
  expect(howFound(typed, record)).toBe('not');
});

test('text past the limit finds nothing, and spaces do not count towards it', () => {
  expect(howFound('pass '.repeat(100), 'Passport')).toBe('as typed');
  expect(howFound('pass '.repeat(200_000), 'Passport')).toBe('not');
  expect(howFound(`pass${' '.repeat(5000)}port`, 'Passport')).toBe('as typed');
});

test('one match as typed keeps every close match away', () => {
  const { hits } = indexOfTexts(['Pest control', 'Vet | For the pets']).find('pets');
  expect(hits.map(({ item }) => item)).toEqual(['Vet | For the pets']);
});

test.each([
  ['ins', 'Car insurance', 'Car [ins]urance'],
  ['insurence', 'Car insurance', 'Car [insurance]'],
  ['ele', 'E\u0301le\u0301ctrique', '[E\u0301le\u0301]ctrique'],
  ['maindoe', 'Main-d’œuvre', '[Main-d’œ]uvre'],
  ['ka01', 'KA 01 AB', '[KA 01] AB'],
  ['पान', 'पानी का बिल', '[पानी] का बिल'],
  ['బిల', 'బిల్లులు', '[బిల్లు]లు'],
  ['7190', 'Bill | No. 4471902', 'Bill | No. 44[7190]2'],
  ['gas', 'Gas | Gas company', '[Gas]'],
  [
    'service amc',
    'Generator service | Bought second-hand in town.\nCovered by the AMC until the end of the year after next, and then by nothing at all',
    'Generator [service] | …Covered by the [AMC] until the end of the year after next, and then by…',
  ],
])('%s is highlighted in %s', (typed, record, expected) => {
  expect(shown(typed, record)).toBe(expected);
});
