/*
 * Words that French and English-language banks put around a merchant's name. Each term is one or
 * two words, in lower case, without accents or punctuation.
 */

/** Splits a comma-separated list that may span several lines. */
export function parseTerms(list: string): string[] {
  return list.split(',').map((term) => term.trim());
}

/** The means of payment, skipped before the name. */
export const PREFIX_TERMS = new Set(
  parseTerms(`
    cb, carte, carte bancaire, carte bleue, paiement, paiements, pmt, paiem, psc, par, achat, achats,
    facture, fact, sans contact, mobile pay, apple pay, google pay, prlv, prlvt, prelev, prelvt,
    prelevement, prelevmnt, prel, europeen, sepa, tip, telereglement, domiciliation, vir, virt,
    virement, inst, instantane, permanent, perm, recu, emis, web, en votre, en faveur, faveur,
    en euros, de, du, a, vers, pour, depuis, ben, frm, avoir, rembourst, remboursement, remb, rbt,
    annulation, ref, no, n, wero, paylib, bancontact, card, checkcard, check card, debit, debit card,
    credit card, credit transfer, direct debit, direct credit, direct deposit,
    direct dep, bank credit, bank giro, bank transfer, giro credit, standing order, faster payment,
    faster payments, bill payment, bill pay, online payment, online transfer, online banking,
    mobile payment, miscellaneous payments, payment, purchase, pos, pos merchandise, visa, vis,
    mastercard, maestro, contactless, recurring, authorized, authorised, preauthorized, automatic,
    on, at, to, from, ach, ach credit, bacs, bgc, dd, so, fpi, fpo, eft, eftpos, wire, transfer, tfr,
    etransfer, interac, zelle, sent, received, withdrawal, deposit, refund, return, presentment, xfer,
    interne, externe, internet, transaction`),
);

/** Field names that introduce the counterparty, as in "POUR: ..." or "/BEN ...". */
export const COUNTERPARTY_FIELD_TERMS = new Set(
  parseTerms('de, pour, vers, ben, beneficiaire, frm, from, to, payee, name, nom'),
);

/** They end a name: what follows is a reference, a period or the means of payment. */
export const SUFFIX_TERMS = new Set(
  parseTerms(`
    cb, carte, card, ref, reference, motif, id, ech, echeance, emetteur, mdt, mandat, rum, ics, lib,
    facture, fact, contrat, no, n, num, numero, eur, usd, gbp, chf, sepa, prlv, prelevement,
    virement, paiement, payment, purchase, ppd, ccd, web, conf, confirmation, on, direct debit,
    faster payment, standing order, credit transfer, presentment, janvier, fevrier, mars, avril, mai,
    juin, juillet, aout, septembre, octobre, novembre, decembre, january, february, march, april,
    june, july, august, september, october, november, december, jan, janv, feb, fev, fevr, apr, avr,
    jun, jul, juil, aug, sep, sept, oct, nov, dec`),
);

/** They collect payments for many merchants, so their name alone identifies none. */
export const PROCESSOR_TERMS = new Set(
  parseTerms(`
    paypal, pp, sumup, zettle, izettle, iz, sq, tst, sp, stripe, mollie, adyen, klarna, lydia, venmo,
    payplug, hipay, nyx, crv`),
);

/** Articles, conjunctions and legal forms: they cannot end a name or make one alone. */
export const CONNECTOR_TERMS = new Set(
  parseTerms(`
    le, la, les, de, du, des, au, aux, et, en, par, pour, the, of, and, for, by, via, sa, sas, sasu,
    sarl, eurl, sci, sca, snc, ets, ste, cie, ltd, limited, llc, inc, plc, co, bv, gmbh, europe`),
);

export const TITLE_TERMS = new Set(
  parseTerms('mr, mrs, ms, miss, mme, mlle, monsieur, madame, ou, dr, chez'),
);

export const CHEQUE_TERMS = new Set(
  parseTerms(`
    cheque, cheques, chq, check, chk, rem chq, remise chq, remise cheque, remise cheques, remise de,
    depot cheque, mobile deposit`),
);

export const CASH_WITHDRAWAL_TERMS = new Set(
  parseTerms(`
    retrait, ret dab, ret gab, dab, gab, atm, cash at, cash withdrawal, cash machine, cashpoint,
    cash wdl`),
);
