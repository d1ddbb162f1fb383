import type { CategoryTerms } from "./categoryTerms";

export const pt: CategoryTerms = {
  Meals: {
    businesses: `
      açougue, adega, atacadista, boteco, botequim, cervejaria, churrascaria, churrasqueira,
      confeitaria, culinária, gelataria, hamburgueria, hortifruti, lanches, lanchonete,
      marisqueira, mercado, mercearia, minimercado, padaria, panificadora, pastelaria, pizzaria,
      snack bar, sorveteria, talho, tasca`,
    purchases: `
      açúcar, almoço, azeite, bacalhau, batata, bifana, bife, biscoito, bolo, caipirinha, camarão,
      cerveja, chopp, coxinha, dose, feijão, fiambre, francesinha, frango, galão, garçom, gorjeta,
      guaraná, imperial, iogurte, jantar, lanche, leite, linguiça, manteiga, ovos, pão, pastel,
      peixe, picanha, porção, porco, prato, presunto, queijo, refeição, refrigerante, rodízio,
      salada, salgado, sandes, sanduíche, sobremesa, sorvete, suco, sumo, tosta, vinho`,
  },
  Travel: {
    businesses: `
      alojamento local, hotéis, hotelaria, linhas aéreas, locadora, pousada, residencial, turismo,
      viagens`,
    purchases: `
      alojamento, bagagem, cartão de embarque, diária, dormida, estadia, hospedagem, hóspede,
      noite, passageiro, passagem aérea, quarto, taxa turística, voo`,
  },
  Transport: {
    businesses: `
      auto posto, autoestradas, comboios, combustíveis, estacionamento, metropolitano,
      parque de estacionamento, posto, rodoviária, rodovias, viação`,
    purchases: `
      abastecimento, autocarro, bandeirada, bilhete, carruagem, comboio, combustível, corrida,
      embarque, estacionamento, etanol, ida e volta, motorista, ônibus, partida, passagem,
      pedágio, portagem, título de transporte, veículo, viagem`,
  },
  Office: {
    businesses: `
      copiadora, gráfica, livraria, papelaria`,
    purchases: `
      agrafador, caderno, caneta, correio registado, esferográfica, fotocópia, grampeador, lápis,
      material de escritório, papel de cópia, resma, sedex, selos, sulfite, tinteiro`,
  },
  Software: {
    businesses: `
      hospedagem de sites`,
    purchases: `
      alojamento web, assinatura mensal, hospedagem de sites, licença de uso, licenciamento,
      nuvem, plano anual, plano mensal, subscrição`,
  },
  Utilities: {
    businesses: `
      comunicações, eletricidade, saneamento, telecomunicações`,
    purchases: `
      banda larga, bandeira tarifária, chamadas, eletricidade, energia elétrica, esgoto,
      hidrômetro, leitura anterior, leitura atual, saneamento, tarifário, unidade consumidora`,
  },
  Equipment: {
    businesses: `
      eletrodomésticos, eletrônicos, ferragens, ferramentas, materiais de construção, móveis`,
    purchases: `
      auscultadores, berbequim, cadeira, carregador, computador, ecrã, ferramenta, fone de ouvido,
      furadeira, impressora, lâmpada, parafuso, pilhas`,
  },
  Other: {
    businesses: `
      acessórios, advogados, barbearia, cabeleireiro, calçados, confecções, contabilidade,
      drogaria, lavandaria, lavanderia, museu, ótica, perfumaria, vestuário`,
    purchases: `
      blusa, calça, consultoria, ingresso, propaganda, publicidade, sapato, toalha, vestido`,
  },
};
