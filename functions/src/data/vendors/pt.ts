import type { VendorTerms } from "./vendorTerms";

export const pt: VendorTerms = {
  introduction: `
    bem vindo à, bem vindo ao, bem vindos ao, emitida por, por escolher, recebemos de`,
  sellerLabel: `
    beneficiário, emitente, estabelecimento, fornecedor, identificação do emitente,
    nome empresarial, nome fantasia, nome razão social, prestador, prestador de serviços,
    razão social`,
  customerLabel: `
    adquirente, consumidor, dados do cliente, exma, exmo, exmos, morada de faturação, pagador,
    tomador, tomador de serviços, destinatário, nome do cliente, hóspede, passageiro`,
  boilerplate: `
    artigo, atendente, bilhete, caixa, chave de acesso, código, comprovante, comprovativo,
    conferência, consulta de mesa, cupom, cupom fiscal, danfe, data, descrição,
    documento auxiliar, duplicado, endereço, extrato, fatura, fatura recibo, fatura simplificada,
    folha, município, nf e, nfc e, nfs e, nota fiscal, operador, pagamento, preço, prefeitura,
    produto, qtd, quantidade, secretaria, série, talão, valor, via cliente, via do cliente`,
  prose: `
    bem vindo, nossa, nosso, obrigada, obrigado, pela, seu, sua, você, volte sempre`,
  street: `
    alameda, andar, bairro, calçada, cep, estrada, largo, lote, praça, rod, rodovia, rua, travessa`,
  venue: `
    aeroporto`,
  contact: `
    cnpj, contribuinte, fone, inscrição estadual, nipc, telefone, telemóvel`,
  imprint: `
    capital social, conservatória, sede, todos os direitos reservados`,
  descriptor: `
    comércio, companhia, indústria, loja, lojas, serviços, sociedade`,
  particles: `
    da, das, de, do, dos, e, em`,
  accentedWords: `
    açaí, acessórios, açougue, água, alimentação, brasília, café, combustíveis, comércio,
    construção, culinária, estação, farmácia, gráfica, indústria, irmãos, joão, josé, pão, praça,
    são, serviços, união`,
};
