package demo

import (
	"time"

	"kalitka/server/internal/recordsapi"
)

var (
	russianMembership = tariff{
		item: "Членский взнос", category: recordsapi.AccrualCategoryMembership, periodKind: recordsapi.PeriodKindYear,
		formulaText: "Ставка × площадь", rateKop: 1500, rateText: "15,00", rateLabel: "Ставка", rateUnit: "₽/м²", quantityLabel: "Площадь", quantityUnit: "м²",
	}
	russianElectricity = tariff{
		item: "Электроэнергия", category: recordsapi.AccrualCategoryElectricity, periodKind: recordsapi.PeriodKindMonth,
		formulaText: "Тариф × расход", rateKop: 818, rateText: "8,18", rateLabel: "Тариф", rateUnit: "₽/кВт·ч", quantityLabel: "Расход", quantityUnit: "кВт·ч",
	}
	russianWater = tariff{
		item: "Водоснабжение", category: recordsapi.AccrualCategoryWater, periodKind: recordsapi.PeriodKindQuarter,
		formulaText: "Тариф × расход", rateKop: 4200, rateText: "42,00", rateLabel: "Тариф", rateUnit: "₽/м³", quantityLabel: "Расход", quantityUnit: "м³",
	}
	// rodnikConsumption is plot 15-16's kWh in each of the last 12 months, oldest first.
	rodnikConsumption = []int64{48, 41, 56, 92, 148, 176, 203, 188, 134, 97, 72, 64}
)

// buildRodnik returns the Russian association. Galina has a debt with a recalculation on plot 15-16,
// and an advance on plot 12/1.
func buildRodnik(now time.Time) Association {
	const timeZone = "Asia/Yekaterinburg"
	dates := mustBuildCalendar(now, timeZone)
	association := Association{
		Slug: "rodnik",
		Details: recordsapi.AssociationDetails{
			Name: "СНТ «Родник» работников приборостроительного завода", Region: "Свердловская область, Сысертский район", TimeZone: timeZone,
			PayeeName: new(`СНТ "Демо-Родник"`), Inn: new("0098000029"), Account: new("40703810700000000202"),
			BankName: new(`ПАО "Учебный банк"`), Bic: new("040998992"), CorrAccount: new("30101810300000000992"),
			Phone: new("+7 900 000-00-02"), PaymentsCutoffDate: new(dates.getDay(-1)),
		},
	}
	association.addPlot("12/1", "450")
	association.addPlot("15-16", "1200")
	association.addPlot("12а", "600")
	association.addMember("galina@example.com", "Константинопольская Галина Вениаминовна", "12/1", "15-16")

	association.addDocument("15-16", "Заявление о вступлении в члены товарищества", new(dates.getYearDay(-4, time.April, 27)))
	association.addDocument("15-16", "Выписка из Единого государственного реестра недвижимости", new(dates.getYearDay(-2, time.August, 9)))
	association.addDocument("15-16", "Согласие на обработку персональных данных", nil)
	association.addDocument("12/1", "Выписка из Единого государственного реестра недвижимости", nil)

	addRodnikContributions(&association, dates)
	addRodnikUtilities(&association, dates)
	addRodnikActivity(&association, dates)
	return association
}

func addRodnikContributions(association *Association, dates calendar) {
	for _, yearOffset := range []int{-2, -1} {
		period, dueDate := dates.getYearDay(yearOffset, time.January, 1), dates.getYearDay(yearOffset, time.June, 30)
		association.addPaidAccrual(russianMembership.buildAccrual("15-16", 1200, period, dueDate), "Банковский перевод")
		smallPlotFee := association.addAccrual(russianMembership.buildAccrual("12/1", 450, period, dueDate))
		// Each payment exceeds the fee by 250.00, which stays as an advance.
		association.addPayment(smallPlotFee, 7000_00, addDays(dueDate, -12), "Наличными в правлении")
	}
	association.addAccrual(russianMembership.buildAccrual("15-16", 1200, dates.getYearDay(0, time.January, 1), dates.getYearDay(0, time.December, 31)))

	dueDate := dates.getDay(-41)
	association.addAccrual(recordsapi.AccrualRecord{
		PlotExternalID: "15-16", Item: "Целевой взнос на ремонт подъездной дороги и водоотводных канав",
		Category: new(recordsapi.AccrualCategoryTarget), Period: dates.getMonthDay(-3, 1), AmountKop: 2450_00, DueDate: dueDate,
		FormulaText: "Фиксированная сумма с участка по решению общего собрания",
		Penalties:   &[]recordsapi.PenaltyRecord{buildPenalty(addDays(dueDate, 1), 40, 2450_00)},
	})
}

func addRodnikUtilities(association *Association, dates calendar) {
	for index, consumption := range rodnikConsumption {
		monthOffset := index - len(rodnikConsumption)
		period := dates.getMonthDay(monthOffset, 1)
		if monthOffset == -1 {
			association.addAccrual(russianElectricity.buildAccrual("15-16", consumption, period, dates.getDay(10)))
			continue
		}
		association.addPaidAccrual(russianElectricity.buildAccrual("15-16", consumption, period, dates.getMonthDay(monthOffset+1, 20)), "Оплата по QR-коду")
	}
	for index, consumption := range []int64{14, 31, 9} {
		monthOffset := -12 + 3*index
		accrual := russianWater.buildAccrual("15-16", consumption, dates.getMonthDay(monthOffset, 1), dates.getMonthDay(monthOffset+3, 20))
		association.addPaidAccrual(accrual, "Оплата по QR-коду")
	}
	recalculation := russianElectricity.buildAccrual("15-16", -35, dates.getMonthDay(-2, 1), dates.getMonthDay(-1, 20))
	recalculation.Item = "Перерасчёт за электроэнергию по контрольным показаниям"
	association.addAccrual(recalculation)
}
