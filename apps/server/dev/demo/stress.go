package demo

import (
	"time"

	"kalitka/server/internal/recordsapi"
)

const (
	stressName         = "Садоводческое некоммерческое товарищество собственников недвижимости «Электромашиностроитель-Краснознамёнец-2 Приишимья»"
	stressPlotNumber   = "1"
	stressAccrualCount = 300
	stressUnpaidCount  = 40
	stressDebtKop      = 1_234_567_89
)

// buildStress returns an association of extreme but valid values, for layout checks.
func buildStress(now time.Time) Association {
	const timeZone = "Asia/Omsk"
	dates := mustBuildCalendar(now, timeZone)
	association := Association{
		Slug: "stress",
		Details: recordsapi.AssociationDetails{
			Name: stressName, Region: "Омская область, Нововаршавский муниципальный район, Черлакское сельское поселение", TimeZone: timeZone,
			PayeeName: new(stressName), Inn: new("009912345672"), Account: new("40703810700000000202"),
			BankName: new(`Западно-Сибирский межрегиональный филиал ПАО "Учебный банк" в городе Омске`),
			Bic:      new("040998992"), CorrAccount: new("30101810300000000992"),
			Phone: new("+7 900 000-00-04, добавочный 1234"), PaymentsCutoffDate: new(dates.getDay(-30)),
		},
	}
	plotNumbers := []string{stressPlotNumber, "2", "10", "128а", "1024/17", "2045-2046-2047 (северный массив)"}
	for _, number := range plotNumbers {
		association.addPlot(number, "12345.67")
	}
	association.addMember("stress@example.com", "Преображенская-Воскресенская Аполлинария Максимилиановна", plotNumbers...)
	association.addDocument(stressPlotNumber, "Нотариально заверенная копия свидетельства о праве на наследство по закону на земельный участок и садовый дом", nil)
	addStressAccruals(&association, dates)
	addStressActivity(&association, dates)
	return association
}

// addStressAccruals ends with a contribution that brings the debt to stressDebtKop.
func addStressAccruals(association *Association, dates calendar) {
	electricity := russianElectricity
	electricity.item = "Электроэнергия по прибору учёта с потерями в сетях и освещением мест общего пользования"
	remainingKop := int64(stressDebtKop)
	for monthsAgo := stressAccrualCount - 1; monthsAgo > 0; monthsAgo-- {
		consumption := int64(900 + monthsAgo*37%700)
		accrual := electricity.buildAccrual(stressPlotNumber, consumption, dates.getMonthDay(-monthsAgo, 1), dates.getMonthDay(1-monthsAgo, 20))
		if monthsAgo > stressUnpaidCount {
			association.addPaidAccrual(accrual, "Платёжное поручение через отделение банка по доверенности")
			continue
		}
		remainingKop -= association.addAccrual(accrual).AmountKop
	}
	const penaltyCount, penaltyDays, principalKop = 12, 30, 500_000_00
	dueDate := dates.getDay(-1 - penaltyCount*penaltyDays)
	penalties := make([]recordsapi.PenaltyRecord, penaltyCount)
	for index := range penalties {
		penalties[index] = buildPenalty(addDays(dueDate, 1+index*penaltyDays), penaltyDays, principalKop)
		remainingKop -= penalties[index].AmountKop
	}
	association.addAccrual(recordsapi.AccrualRecord{
		PlotExternalID: stressPlotNumber, Category: new(recordsapi.AccrualCategoryTarget),
		Item:   "Целевой взнос на проектирование, согласование и строительство газораспределительной сети высокого и низкого давления",
		Period: dates.getMonthDay(-13, 1), AmountKop: remainingKop, DueDate: dueDate, Penalties: &penalties,
		FormulaText: "Сметная стоимость работ ÷ общая площадь участков товарищества × площадь участка × коэффициент удалённости от газопровода",
	})
}
