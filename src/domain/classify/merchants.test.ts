import { findMerchant, getMerchantName, isCashWithdrawal } from './merchants';

describe('findMerchant', () => {
  it.each([
    ['CB CARREFOUR MARKET 12/03 CARTE 4821', 'carrefour market'],
    ['CARTE 17/06/25 ÉPICERIE FAUVEL CB*0004', 'epicerie fauvel'],
    ['PAIEMENT PAR CARTE X4821 SUPER U 03/02', 'super u'],
    ['FACTURE CARTE DU 120325 E.LECLERC CARTE 4974XXXXXXXX4821', 'e.leclerc'],
    ['CARTE X0002 28/04 PRIMEUR BELLERIVE 110000000000001IOPD', 'primeur bellerive'],
    ['Paiement carte 01/11/25 - 11h20 - FROMAGERIE DELHAYE-NOËL', 'fromagerie delhaye-noel'],
    ['AVOIR CB KIABI 14/01', 'kiabi'],
    ['PRLV SEPA ORANGE SA ECH/050325 REF/7ABCDE', 'orange'],
    ['PRLV SEPA DIRECT ASSURANCE 4KJ2AB', 'direct assurance'],
    ['PRELEVEMENT EUROPEEN 0000000012 DE: MUTUELLE DES GRÈVES ID: FR00ZZZ', 'mutuelle des greves'],
    ['VIR RECU 0000000011S DE: IMPRIMERIE DAUZAC MOTIF: PAIE AVRIL', 'imprimerie dauzac'],
    ['VIR SEPA RECU /DE GROUPE ARMOR /REF 1ABCDE', 'groupe armor'],
    ['VIREMENT EN VOTRE FAVEUR LUMEN STUDIO 9HK2AB', 'lumen studio'],
    ['000001 VIR EUROPEEN EMIS LOGITEL POUR: M JEAN DUPONT 12 03 SG', 'm jean dupont'],
    ['VIR SEPA EMIS /MOTIF CADEAU /BEN ODILE VARENGE /REFDO AB', 'odile varenge'],
    ['Virement à Maëlle Torvic', 'maelle torvic'],
    ['VIR SEPA M JEAN DUPONT', 'm jean dupont'],
    ['Agence Solvane Salaire août', 'agence solvane salaire'],
    ['PRLV APRIL SANTE', 'april sante'],
    ['CB LE 42 BISTROT 02/02', 'le 42 bistrot'],
    ['CB SUMUP *MOREAU 02/02', 'sumup *moreau'],
    ['FRAIS DE RETRAIT', 'frais de retrait'],
    ['CEDARLOCK MARKET #12 DUNMORE OH        01/25', 'cedarlock market'],
    ['KESTREL COURT APTS DES:RENT ID:0000012', 'kestrel court apts'],
    ['BRIGHTWELL LABS  PAYROLL      PPD ID: 0000000010', 'brightwell labs payroll'],
    ['RECURRING PAYMENT AUTHORIZED ON 05/05 TUNEHARBOR CARD 0015', 'tuneharbor'],
    ["POS MERCHANDISE;MCDONALD'S #112", "mcdonald's"],
    ['Direct debit WEXMOOR COUNCIL TAX', 'wexmoor council tax'],
    ['CARD PAYMENT TO TESCO STORES 2041 ON 03-02-2025', 'tesco stores'],
    ['CHECK CARD PURCHASE 7-ELEVEN 33012', '7-eleven'],
    ['AMAZON.COM*2K4LL90Q2', 'amazon.com'],
    ['Zelle payment to Imogen Tarrowby JPM99a1b2', 'imogen tarrowby'],
  ])('reads %j as %j', (description, expectedKey) => {
    expect(findMerchant(description)?.key).toBe(expectedKey);
  });

  it.each([
    'CHEQUE 0001234',
    'REM CHQ N0000031',
    'CHECK # 2207',
    'RETRAIT DAB 12/03 NANTES GRASLIN',
    'Cash at Fenwold Square',
    'VIREMENT',
    'VENMO PAYMENT 1023456 WEB ID: 3264681992',
    'VIREMENT DE MR XXXX',
    'PRLV SEPA PAYPAL EUROPE S.A.R.L. ET CIE S.C.A 1040912345',
    '',
  ])('finds no merchant in %j', (description) => {
    expect(findMerchant(description)).toBeNull();
  });

  it.each([
    ['CB CARREFOUR MARKET LYON', 'carrefour market'],
    ['VIR MME ODILE VARENGE', 'mme odile varenge'],
    ['CB BOULANGERIE DU PORT', 'boulangerie du port'],
  ])('gives %j the stem %j', (description, expectedStem) => {
    expect(findMerchant(description)?.stem).toBe(expectedStem);
  });
});

it.each([
  ['CB CARREFOUR MARKET 12/03', 'Carrefour Market'],
  ['CB SUMUP *CAFE DU PORT', 'Cafe du Port'],
  ['PRLV SEPA EDF', 'EDF'],
  ['CB SNCF CONNECT', 'SNCF Connect'],
  ['CB NETFLIX.COM', 'Netflix.com'],
  ['Hôtel des Glénettes', 'Hôtel des Glénettes'],
])('displays the merchant of %j as %j', (description, expectedName) => {
  expect(getMerchantName(findMerchant(description)!)).toBe(expectedName);
});

it.each([
  ['CARTE X0002 RETRAIT DAB 12/03', true],
  ['ATM WITHDRAWAL 000123', true],
  ['AUTOMATIC WITHDRAWAL, ELECTRIC BILL', false],
  ['CB CASH CONVERTERS', false],
])('tells whether %j is a cash withdrawal', (description, expected) => {
  expect(isCashWithdrawal(description)).toBe(expected);
});
