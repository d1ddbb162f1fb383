import type { VendorTerms } from "./vendorTerms";

export const en: VendorTerms = {
  introduction: `
    account holder, dimiliki, dimiliki oleh, for choosing, for dining at, for dining with,
    for eating at, for flying, for flying with, for riding with, for shopping, for shopping at,
    for shopping with, for staying at, for stopping at, for using, for visiting, invoice from,
    issued by, issuing airline, operated by, owned by, payable to, provided by, receipt from,
    sold by, supplied by, trading as, welcome to, payment to, payments to, purchase from,
    order from`,
  sellerLabel: `
    bill from, billed from, from, issuer, merchant, merchant name, pay to, remit to, seller,
    service provider, supplier, vendor`,
  customerLabel: `
    account name, attention, attn, bill to, billed to, billing address, billing contact,
    billing information, buyer, cardholder, client, customer, dear, deliver to, delivery address,
    guest name, invoice address, invoice to, invoiced to, issued to, passenger, prepared for,
    recipient, service address, ship to, shipped to, shipping address, sold to, technical contact,
    account billed, customer name, client name, traveler, traveller`,
  boilerplate: `
    account, amount, approved, auth, bill, cardholder copy, carry out, cash bill, cash sale,
    cashier, check, chk, code, confirmation, copy, credit note, customer copy, customer receipt,
    date, day pass, description, details, dine in, duplicate, eat in, electronic ticket,
    guest check, guest copy, id, invoice, item, itinerary, manager, member, merchant copy, mid,
    number, official receipt, opening hours, operator, order, original, page, paid,
    passenger receipt, payment, qty, receipt, reference, register, reprint, sale, sales receipt,
    server, signature, statement, status, store no, subtotal, summary, table, take away, take out,
    tax invoice, tbl, terminal, ticket, time, to go, trans, transaction, valid, face up, on dash,
    on dashboard, keep this, not a receipt`,
  prose: `
    again, are, chance, every, feedback, follow us, for, have, is, like us, open, our, please,
    save, see back, since, survey, tell us, thank, thanks, that, this, today, visit, we, welcome,
    will, win, with, you, your`,
  street: `
    ave, avenue, block, blvd, boulevard, broadway, building, court, dr, drive, floor, freeway,
    fwy, highway, hwy, jalan, jln, lane, level, lot, parkway, pkwy, place, po box, rd, road,
    route, square, st, ste, street, suite, taman, unit, way`,
  venue: `
    airport, mall, retail park, shopping center, shopping centre, international airport`,
  contact: `
    abn, co no, co reg, company no, company reg, ein, email, fax, gst id, gst no, gst reg, ph,
    phone, reg no, registration no, roc, tax id, tel, telephone, tin, vat id, vat no, vat number,
    vat reg, website`,
  imprint: `
    incorporated in, registered address, registered in, registered office, all rights reserved`,
  descriptor: `
    center, centre, company, enterprise, enterprises, group, holdings, house, international,
    marketing, outlet, retail, services, shop, solutions, store, stores, studio, supercenter,
    superstore, supply, systems, technologies, trading, warehouse, wholesale`,
  particles: `
    and, at, by, for, of, on, the`,
  accentedWords: `
    café`,
};
