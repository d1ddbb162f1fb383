import type { backup as english } from "@/src/i18n/en/backup";

export const backup: typeof english = {
  title: "Backup e restauração",
  lastBackup: "Último backup",
  lastBackupOn: "Último backup: %{date}",
  noBackup: "Nenhum backup ainda",
  upToDate: "Nenhuma despesa ou fatura foi adicionada ou editada desde então.",
  noRecords: "Ainda não há despesas nem faturas neste celular.",
  changedCount: {
    one: "%{count} registro existe só neste celular.",
    other: "%{count} registros existem só neste celular.",
  },
  reminder: "Hora de fazer um backup",
  counts: {
    expenses: "Despesas",
    receipts: "Recibos",
    invoices: "Faturas",
    clients: "Clientes",
  },
  create: {
    action: "Fazer backup agora",
    fileName: "Backup do Plumslip %{date}",
    adviceTitle: "Guarde fora deste celular",
    advice:
      "O backup é um arquivo ZIP com todos os seus registros e recibos. Ele não tem senha, então guarde em um lugar privado.",
    progress: "Criando seu backup",
    failed: "Não foi possível fazer o backup. Verifique o espaço livre e tente de novo.",
  },
  missingFiles: {
    one: "Faltava %{count} arquivo no celular, então o backup tem o registro sem ele.",
    other: "Faltavam %{count} arquivos no celular, então o backup tem os registros sem eles.",
  },
  restore: {
    action: "Restaurar um backup",
    help: "Veja o que ele contém antes de substituir algo",
    checking: "Verificando o backup",
    confirmTitle: "Restaurar o backup de %{date}?",
    current: "Agora",
    incoming: "Backup",
    replaces:
      "O backup substitui todos os registros deste celular, com suas categorias e os dados do negócio. Seu plano, o idioma e o bloqueio continuam.",
    lostCount: {
      one: "%{count} registro será perdido",
      other: "%{count} registros serão perdidos",
    },
    lostHelp: "Este celular tem despesas, faturas ou edições que não estão no backup.",
    confirm: "Substituir e restaurar",
    progress: "Restaurando seus registros",
    done: "Backup restaurado",
    failed:
      "Não foi possível restaurar o backup e nada mudou. Verifique o espaço livre e tente de novo.",
  },
  refusal: {
    title: "Nada foi restaurado nem alterado",
    foreign:
      "Este arquivo não é um backup do Plumslip. Escolha o ZIP criado com “Fazer backup agora”.",
    damaged:
      "Este backup está incompleto ou danificado. Copie de novo para este celular ou escolha outro.",
    newerVersion:
      "Este backup foi feito por uma versão mais nova do Plumslip. Atualize o app e tente de novo.",
    unsafePath:
      "Este ZIP contém um arquivo que aponta para fora da pasta e não é seguro abri-lo. Escolha outro backup.",
    tooLarge:
      "Descompactado, este ZIP passa do limite de %{gigabytes} GB no total ou de %{megabytes} MB de registros.",
  },
  reset: {
    action: "Apagar os dados",
    help: "Apaga todos os registros e recibos deste celular",
    title: "Apagar todos os dados?",
    backUpFirst: "Fazer backup antes",
    confirm: "Apagar tudo",
    done: "Dados apagados",
    continue: "Continuar",
    checkBackup: "Confira se você salvou o arquivo fora do app.",
    message:
      "Suas despesas, recibos, faturas, clientes, categorias e os dados do negócio serão apagados, e a numeração das faturas volta a 1. Não dá para desfazer. Seu plano continua.",
  },
  keepOpen: "Mantenha o Plumslip aberto até terminar.",
};
