import { listRowTuples, parseTestFile } from '../../../test/statementFiles';

/** Synthetic layouts, which all hold these three transactions. */
const EXPECTED_ROWS = [
  ['2025-03-14', -4280, 'FOURNIL ALBA'],
  ['2025-03-17', 150000, 'ATELIER NOVA'],
  ['2025-03-21', -999, 'RADIO LUNE'],
];

const LAYOUTS = {
  'a preamble with a dated balance': `Numéro Compte;0000001X020\nType;CCP\nDate;31/03/2025\nSolde (EUROS);1 447,21

Date;Libellé;Montant(EUROS);Montant(FRANCS)
14/03/2025;FOURNIL ALBA;-42,80;-280,75
17/03/2025;ATELIER NOVA;1500,00;9839,36
21/03/2025;RADIO LUNE;-9,99;-65,53`,
  'a summary table with its own header': `Date;Montant\n31/03/2025;1447,21

Date;Libellé;Montant
14/03/2025;FOURNIL ALBA;-42,80
17/03/2025;ATELIER NOVA;1500,00
21/03/2025;RADIO LUNE;-9,99`,
  'posting, operation and value dates': `Date de valeur;Date opération;Date de comptabilisation;Libelle simplifie;Reference;Categorie;Debit;Credit;Pointage
12/03/2025;13/03/2025;14/03/2025;FOURNIL ALBA;8X0001;Alimentation;-42,80;;0
15/03/2025;16/03/2025;17/03/2025;ATELIER NOVA;8X0002;Revenus;;+1500,00;0
19/03/2025;20/03/2025;21/03/2025;RADIO LUNE;8X0003;Loisirs;-9,99;;0`,
  'a value date before the operation date': `VALEUR|OPERATION|INTITULE|SOMME
12/03/2025|14/03/2025|FOURNIL ALBA|-42,80
15/03/2025|17/03/2025|ATELIER NOVA|1500
19/03/2025|21/03/2025|RADIO LUNE|-9,99`,
  'a sort code and an account number': `Transaction Date,Transaction Type,Sort Code,Account Number,Transaction Description,Debit Amount,Credit Amount,Balance
14/03/2025,DEB,'11-02-25,00000001,FOURNIL ALBA,42.80,,57.20
17/03/2025,FPI,'11-02-25,00000001,ATELIER NOVA,,1500.00,1557.20
21/03/2025,DD,'11-02-25,00000001,RADIO LUNE,9.99,,1547.21`,
  'an amount column named Value': `Date, Type, Description, Value, Balance, Account Name, Account Number
14 Mar 2025,POS,FOURNIL ALBA,-42.80,57.20,Everyday Current,600000-00000001
17 Mar 2025,BAC,ATELIER NOVA,1500.00,1557.20,Everyday Current,600000-00000001
21 Mar 2025,D/D,RADIO LUNE,-9.99,1547.21,Everyday Current,600000-00000001`,
  'amount columns named after currencies': `"Account Type","Account Number","Transaction Date","Cheque Number","Description 1","Description 2","CAD$","USD$"
Chequing,00001-0000001,3/14/2025,,"FOURNIL","ALBA",-42.80,,
Chequing,00001-0000001,3/17/2025,,"ATELIER NOVA",,1500.00,,
Chequing,00001-0000001,3/21/2025,,"RADIO LUNE",,-9.99,,`,
  'an unsigned amount with a D/C column': `Date;Sens;Montant;Libellé
14.03.2025;D;42.80;FOURNIL ALBA
17.03.2025;C;1'500.00;ATELIER NOVA
21.03.2025;D;9.99;RADIO LUNE`,
  'an unsigned amount with an indicator': `Posted Date,Card No.,Description,Transaction Amount,Credit Debit Indicator
03/14/25,0042,FOURNIL ALBA,42.80,Debit
03/17/25,0042,ATELIER NOVA,1500.00,Credit
03/21/25,0042,RADIO LUNE,9.99,Debit`,
  'positive debits beside a D/C column': `Date,Description,Amount,Type
14/03/2025,FOURNIL ALBA,42.80,Debit
17/03/2025,ATELIER NOVA,-1500.00,Credit
21/03/2025,RADIO LUNE,9.99,Debit`,
  'negative credits in their own column': `Status,Date,Description,Debit,Credit
Cleared,03/14/2025,FOURNIL ALBA,42.80,
Cleared,03/17/2025,ATELIER NOVA,,-1500.00
Cleared,03/21/2025,RADIO LUNE,9.99,`,
  'charges and payments': `Date,Merchant,Charges,Payments
"Mar 14, 2025",FOURNIL ALBA,$42.80,-
"Mar 17, 2025",ATELIER NOVA,-,"$1,500.00"
"Mar 21, 2025",RADIO LUNE,$9.99,-`,
  'an original amount on the left': `Date,Payee,Original amount,Original currency,Amount,Currency
2025-03-14,FOURNIL ALBA,-36.00,GBP,-42.80,EUR
2025-03-17,ATELIER NOVA,1500.00,EUR,1500.00,EUR
2025-03-21,RADIO LUNE,-10.99,USD,-9.99,EUR`,
  'a fee that the amount excludes, newest first': `Date,Name,Amount,Fee,Balance
2025-03-21,RADIO LUNE,-9.00,0.99,1547.21
2025-03-17,ATELIER NOVA,1500.00,0.00,1557.20
2025-03-14,FOURNIL ALBA,-42.80,0.00,57.20`,
  'a negative fee beside gross and net amounts': `Date,Name,Gross,Fee,Net,Balance
14/03/2025,FOURNIL ALBA,-42.80,0.00,-42.80,57.20
17/03/2025,ATELIER NOVA,1530.00,-30.00,1500.00,1557.20
21/03/2025,RADIO LUNE,-9.99,0.00,-9.99,1547.21`,
  'a fee that the amount includes': `Date,Name,Amount,Fee,Balance
2025-03-14,FOURNIL ALBA,-42.80,0.00,57.20
2025-03-17,ATELIER NOVA,1500.00,0.00,1557.20
2025-03-21,RADIO LUNE,-9.99,0.99,1547.21`,
  'headers in another language': `Buchungstag;Valuta;Empfänger;Stand;Betrag
14.03.2025;15.03.2025;FOURNIL ALBA;57,20;-42,80
17.03.2025;18.03.2025;ATELIER NOVA;1.557,20;1.500,00
21.03.2025;22.03.2025;RADIO LUNE;1.547,21;-9,99`,
  'no header, with debit, credit and balance': `03/14/2025,FOURNIL ALBA,42.80,,57.20
03/17/2025,ATELIER NOVA,,1500.00,1557.20
03/21/2025,RADIO LUNE,9.99,,1547.21`,
  'no header, with credit before debit': `14/03/2025;FOURNIL ALBA;0,00;42,80;57,20
17/03/2025;ATELIER NOVA;1500,00;0,00;1557,20
21/03/2025;RADIO LUNE;0,00;9,99;1547,21`,
  'no header, with an overdrawn balance first': `14/03/2025;-2042,80;FOURNIL ALBA;-42,80
17/03/2025;-542,80;ATELIER NOVA;1500,00
21/03/2025;-552,79;RADIO LUNE;-9,99`,
  'no header, with a row counter and an account number': `1,000123456,20250314,FOURNIL ALBA,-42.80
2,000123456,20250317,ATELIER NOVA,1500
3,000123456,20250321,RADIO LUNE,-9.99`,
  'no header, between two shorter balance lines': `01/03/2025;100;;00000 000005A
14/03/2025;-42,8;Carte;;FOURNIL ALBA;
17/03/2025;1500;Virement;;;ATELIER NOVA
21/03/2025;-9,99;Carte;;RADIO LUNE;
31/03/2025;1547,21;;00000 000005A`,
  'no header, between balance lines that a spreadsheet padded': `01/03/2025;100;;00000 000005A;;
14/03/2025;-42,8;Carte;;FOURNIL ALBA;
17/03/2025;1500;Virement;;;ATELIER NOVA
21/03/2025;-9,99;Carte;;RADIO LUNE;
31/03/2025;1547,21;;00000 000005A;;`,
  'no header, under a title line': `"Compte de chèques";****0001;31/03/2025;;1 547,21
14/03/2025;FOURNIL ALBA;-42,80
17/03/2025;ATELIER NOVA;1 500,00
21/03/2025;RADIO LUNE;-9,99`,
  'balance, total and footer lines': `sep=;
Date;Libellé;Débit;Crédit
01/03/2025;ANCIEN SOLDE CRÉDITEUR;;100,00
14/03/2025;FOURNIL ALBA;42,80;
17/03/2025;ATELIER NOVA;;1500,00
Date;Libellé;Débit;Crédit
21/03/2025;RADIO LUNE;9,99;
31/03/2025;TOTAL;52,79;1500,00
31/03/2025;Nouveau solde au 31 mars 2025;;1547,21
;Nombre d’opérations;2;1
Document sans valeur contractuelle`,
  'a dated total of the rows above': `Date,Description,Amount
13/03/2025,Balance brought forward,100.00
14/03/2025,FOURNIL ALBA,-42.80
17/03/2025,ATELIER NOVA,1500.00
21/03/2025,RADIO LUNE,-9.99
31/03/2025,Total,1447.21`,
  'a billing amount beside a transaction amount': `Date,Merchant,Transaction Amount,Transaction Currency,Billing Amount,Billing Currency
14/03/2025,FOURNIL ALBA,-50.00,USD,-42.80,EUR
17/03/2025,ATELIER NOVA,1500.00,EUR,1500.00,EUR
21/03/2025,RADIO LUNE,-10.99,USD,-9.99,EUR`,
  'a category named like a direction': `Date,Counter Party,Amount (GBP),Spending Category
14/03/2025,FOURNIL ALBA,-42.80,
17/03/2025,ATELIER NOVA,1500.00,INCOME
21/03/2025,RADIO LUNE,-9.99,BILLS`,
  'a balance line with a second text column': `Date;Libellé;Détail;Débit compte;Crédit compte
01/03/2025;Solde initial;Compte de M. Exemple;;100,00
14/03/2025;FOURNIL ALBA;;42,80;
17/03/2025;ATELIER;NOVA;;1500,00
21/03/2025;RADIO LUNE;;9,99;`,
  'rows shorter and longer than the header': `Date,Description,Amount,Notes
14/03/2025,FOURNIL ALBA,-42.80
17/03/2025,"ATELIER
   NOVA",1500.00,,,
21/03/2025,RADIO LUNE,-9.99,`,
};

describe('CSV layouts', () => {
  it.each(Object.entries(LAYOUTS))('reads %s', async (_, text) => {
    const file = await parseTestFile(text);

    expect(listRowTuples(file.statements[0]!).sort()).toEqual(EXPECTED_ROWS);
    expect(file).toMatchObject({ ambiguities: [], statements: [{ skippedRows: [] }] });
  });
});
