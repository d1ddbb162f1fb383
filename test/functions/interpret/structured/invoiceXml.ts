// The same invented invoice in each syntax: 3 × 40.00 plus 20 % tax.

export function createFacturXXml({ typeCode = "380", sign = "" } = {}) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<rsm:CrossIndustryInvoice xmlns:rsm="urn:rsm" xmlns:udt="urn:udt" xmlns="urn:ram">
  <rsm:ExchangedDocument>
    <TypeCode>${typeCode}</TypeCode>
    <IssueDateTime><udt:DateTimeString format="102">20260402</udt:DateTimeString></IssueDateTime>
  </rsm:ExchangedDocument>
  <rsm:SupplyChainTradeTransaction>
    <IncludedSupplyChainTradeLineItem>
      <SpecifiedTradeProduct><Name>Toner
        noir</Name></SpecifiedTradeProduct>
      <SpecifiedLineTradeAgreement><NetPriceProductTradePrice>
        <ChargeAmount>400.00</ChargeAmount><BasisQuantity>10</BasisQuantity>
      </NetPriceProductTradePrice></SpecifiedLineTradeAgreement>
      <SpecifiedLineTradeDelivery>
        <BilledQuantity unitCode="C62">${sign}3.0000</BilledQuantity>
      </SpecifiedLineTradeDelivery>
      <SpecifiedLineTradeSettlement><SpecifiedTradeSettlementLineMonetarySummation>
        <LineTotalAmount>${sign}120.00</LineTotalAmount>
      </SpecifiedTradeSettlementLineMonetarySummation></SpecifiedLineTradeSettlement>
    </IncludedSupplyChainTradeLineItem>
    <ApplicableHeaderTradeAgreement>
      <SellerTradeParty>
        <Name>Encre &amp; Caf&#233;</Name>
        <PostalTradeAddress><CountryID>FR</CountryID></PostalTradeAddress>
      </SellerTradeParty>
      <BuyerTradeParty><Name>Studio Client</Name></BuyerTradeParty>
    </ApplicableHeaderTradeAgreement>
    <ApplicableHeaderTradeSettlement>
      <InvoiceCurrencyCode>EUR</InvoiceCurrencyCode>
      <SpecifiedTradeSettlementHeaderMonetarySummation>
        <TaxBasisTotalAmount>${sign}120.00</TaxBasisTotalAmount>
        <TaxTotalAmount currencyID="GBP">${sign}20.40</TaxTotalAmount>
        <TaxTotalAmount currencyID="EUR">${sign}24.00</TaxTotalAmount>
        <GrandTotalAmount>${sign}144.00</GrandTotalAmount>
        <DuePayableAmount>0.00</DuePayableAmount>
      </SpecifiedTradeSettlementHeaderMonetarySummation>
    </ApplicableHeaderTradeSettlement>
  </rsm:SupplyChainTradeTransaction>
</rsm:CrossIndustryInvoice>`;
}

export const ZUGFERD_1_XML = `<CrossIndustryDocument>
  <HeaderExchangedDocument>
    <TypeCode>380</TypeCode>
    <IssueDateTime><DateTimeString format="102">20260402</DateTimeString></IssueDateTime>
  </HeaderExchangedDocument>
  <SpecifiedSupplyChainTradeTransaction>
    <ApplicableSupplyChainTradeAgreement><SellerTradeParty>
      <Name><![CDATA[Encre & Café]]></Name>
      <PostalTradeAddress><CountryID>FR</CountryID></PostalTradeAddress>
    </SellerTradeParty></ApplicableSupplyChainTradeAgreement>
    <ApplicableSupplyChainTradeSettlement>
      <InvoiceCurrencyCode>EUR</InvoiceCurrencyCode>
      <SpecifiedTradeSettlementMonetarySummation>
        <TaxBasisTotalAmount>120.00</TaxBasisTotalAmount>
        <TaxTotalAmount>24.00</TaxTotalAmount>
        <GrandTotalAmount>144.00</GrandTotalAmount>
      </SpecifiedTradeSettlementMonetarySummation>
    </ApplicableSupplyChainTradeSettlement>
    <IncludedSupplyChainTradeLineItem>
      <SpecifiedSupplyChainTradeSettlement />
    </IncludedSupplyChainTradeLineItem>
    <IncludedSupplyChainTradeLineItem>
      <SpecifiedSupplyChainTradeDelivery>
        <BilledQuantity>3</BilledQuantity>
      </SpecifiedSupplyChainTradeDelivery>
      <SpecifiedSupplyChainTradeSettlement><SpecifiedTradeSettlementMonetarySummation>
        <LineTotalAmount>120.00</LineTotalAmount>
      </SpecifiedTradeSettlementMonetarySummation></SpecifiedSupplyChainTradeSettlement>
      <SpecifiedTradeProduct><Name>Toner noir</Name></SpecifiedTradeProduct>
    </IncludedSupplyChainTradeLineItem>
  </SpecifiedSupplyChainTradeTransaction>
</CrossIndustryDocument>`;

export function createUblXml({ rootName = "Invoice", quantityName = "InvoicedQuantity" } = {}) {
  return `<${rootName}>
  <IssueDate>2026-04-02</IssueDate>
  <DocumentCurrencyCode>EUR</DocumentCurrencyCode>
  <AccountingSupplierParty><Party>
    <PostalAddress><Country><IdentificationCode>FR</IdentificationCode></Country></PostalAddress>
    <PartyLegalEntity><RegistrationName>Encre &amp; Café</RegistrationName></PartyLegalEntity>
  </Party></AccountingSupplierParty>
  <TaxTotal><TaxAmount currencyID="EUR">24.00</TaxAmount></TaxTotal>
  <LegalMonetaryTotal>
    <TaxExclusiveAmount currencyID="EUR">120.00</TaxExclusiveAmount>
    <TaxInclusiveAmount currencyID="EUR">144.00</TaxInclusiveAmount>
  </LegalMonetaryTotal>
  <${rootName}Line>
    <${quantityName} unitCode="C62">3</${quantityName}>
    <LineExtensionAmount currencyID="EUR">120.00</LineExtensionAmount>
    <Item><Name>Toner noir</Name></Item>
    <Price><PriceAmount currencyID="EUR">40.00</PriceAmount></Price>
  </${rootName}Line>
</${rootName}>`;
}
