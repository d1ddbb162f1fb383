import type { expenses as english } from "@/src/i18n/en/expenses";

export const expenses: typeof english = {
  scan: "Escanear um recibo",
  export: "Exportar",
  search: "Buscar fornecedor",
  layout: {
    label: "Exibição",
    list: "Lista",
    grid: "Grade",
  },
  drafts: {
    title: "Rascunhos",
    unnamed: "Novo recibo",
    waiting: "Aguardando leitura",
    held: "Acima do limite grátis",
    rejected: "Não foi possível ler",
  },
  filter: {
    title: "Filtrar",
    activeLabel: "Filtrar, ativos: %{count}",
    active: "Filtros ativos",
    categories: "Categorias",
    period: "Período",
    periods: {
      thisMonth: "Este mês",
      lastMonth: "Mês passado",
      thisYear: "Este ano",
      lastYear: "Ano passado",
    },
    from: "De",
    to: "Até",
    fromDay: "Desde %{day}",
    toDay: "Até %{day}",
    remove: "Remover filtro: %{name}",
    clear: "Limpar",
    show: {
      one: "Mostrar %{count} despesa",
      other: "Mostrar %{count} despesas",
    },
  },
  selection: {
    start: "Selecionar",
    end: "Sair da seleção",
    count: {
      one: "%{count} selecionada",
      other: "%{count} selecionadas",
    },
    selectAll: "Todas",
    deselectAll: "Nenhuma",
  },
  changeCategory: {
    title: "Alterar categoria",
    confirm: {
      one: "Alterar %{count} despesa",
      other: "Alterar %{count} despesas",
    },
    draftsExcluded: "Os rascunhos não mudam. Você escolhe a categoria ao revisá-los.",
    done: "Categoria alterada",
  },
  delete: {
    title: {
      one: "Excluir %{count} despesa?",
      other: "Excluir %{count} despesas?",
    },
    message: {
      one: "O recibo também será excluído. Não é possível desfazer.",
      other: "Os recibos também serão excluídos. Não é possível desfazer.",
    },
  },
  empty: {
    title: "Ainda não há despesas",
    message: "Escaneie seu primeiro recibo e o Plumslip preenche os dados.",
  },
  noMatch: {
    title: "Nenhuma despesa encontrada",
    message: "Confira a grafia ou use menos filtros.",
    clear: "Limpar busca e filtros",
  },
};
