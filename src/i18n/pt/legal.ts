import type { legal as english } from "@/src/i18n/en/legal";

export const legal: typeof english = {
  title: "Privacidade e termos",
  privacy: "Privacidade",
  terms: "Termos",
  records: {
    title: "Seus registros ficam com você",
    text: "O Plumslip não tem contas. Despesas, recibos, faturas e clientes ficam neste aparelho, e não temos nenhuma cópia. O backup do seu celular pode incluí-los. Os arquivos que você exporta ou compartilha vão para onde você os enviar.",
  },
  scans: {
    title: "O que uma leitura envia",
    text: "A foto ou o PDF segue criptografado para o nosso próprio serviço de leitura no Google Cloud, com um ID de instalação aleatório, a região do aparelho e, no Pro, o comprovante de compra da loja. Inserir uma despesa manualmente não envia nada.",
  },
  retention: {
    title: "Os envios não são guardados",
    text: "Nada disso é guardado, registrado, usado para treinamento ou repassado a uma IA externa. Os logs do Google Cloud anotam o horário e seu endereço IP.",
  },
  tracking: {
    title: "Sem rastreamento",
    text: "Não há ferramentas de análise nem redes de anúncios. O único anúncio é o nosso, do Pro. A loja cuida do pagamento e o celular confere seu rosto ou digital; o Plumslip não vê esses dados.",
  },
  erasing: {
    title: "Apagar seus dados",
    text: "Redefinir os dados em Ajustes apaga seus registros e arquivos deste aparelho. Backups e arquivos compartilhados continuam onde você os deixou.",
  },
  subscription: {
    title: "A assinatura Pro",
    text: "O Pro é cobrado por mês ou por ano na sua conta da App Store ou do Google Play, pelo preço exibido antes da compra. Ele é renovado automaticamente, a menos que você cancele nessa conta até 24 horas antes do fim do período. Apagar o app não o cancela. A loja cuida dos reembolsos.",
  },
  lapse: {
    title: "Quando o Pro termina",
    text: "Os limites mensais do plano grátis voltam a valer. Você ainda pode ver, editar e fazer backup de tudo o que salvou.",
  },
  accuracy: {
    title: "Confira os valores",
    text: "A leitura automática pode errar, então confira cada recibo antes de salvar. O Plumslip não oferece orientação fiscal nem jurídica. Você é responsável por suas faturas, suas declarações e por guardar os originais exigidos por lei.",
  },
  backups: {
    title: "Mantenha um backup",
    text: "Seus registros são seus. Como não temos cópia, não podemos recuperá-los de um celular perdido ou apagado. Nada aqui limita seus direitos de consumidor.",
  },
};
