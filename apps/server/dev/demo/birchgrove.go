package demo

import (
	"time"

	"kalitka/server/internal/recordsapi"
)

var (
	englishMembership = tariff{
		item: "Membership fee", category: recordsapi.AccrualCategoryMembership, periodKind: recordsapi.PeriodKindMonth,
		formulaText: "Rate × area", rateKop: 500, rateText: "5.00", rateLabel: "Rate", rateUnit: "₽/m²", quantityLabel: "Area", quantityUnit: "m²",
	}
	englishElectricity = tariff{
		item: "Electricity", category: recordsapi.AccrualCategoryElectricity, periodKind: recordsapi.PeriodKindMonth,
		formulaText: "Tariff × consumption", rateKop: 505, rateText: "5.05", rateLabel: "Tariff", rateUnit: "₽/kWh", quantityLabel: "Consumption", quantityUnit: "kWh",
	}
	// birchGroveConsumption is plot 12's daytime kWh in each of the last 12 months, oldest first.
	birchGroveConsumption = []int64{25, 22, 31, 70, 135, 190, 215, 205, 165, 130, 150, 170}
)

// buildBirchGrove returns the English association. Anna owes 2,450.00 on plot 12 and 1,200.00 on plot 47a.
func buildBirchGrove(now time.Time) Association {
	const timeZone = "Europe/Moscow"
	dates := mustBuildCalendar(now, timeZone)
	association := Association{
		Slug: "birch",
		Details: recordsapi.AssociationDetails{
			Name: "Birch Grove", Region: "Moscow Region", TimeZone: timeZone,
			PayeeName: new(`СНТ "Демо-Берёзка"`), Inn: new("0099000014"), Account: new("40703810600000000101"),
			BankName: new(`АО "Демонстрационный банк"`), Bic: new("040699991"), CorrAccount: new("30101810900000000991"),
			Phone: new("+7 900 000-00-01"), PaymentsCutoffDate: new(dates.getDay(-2)),
		},
	}
	association.addPlot("12", "600")
	association.addPlot("47a", "800")
	association.addPlot("8", "600")
	association.addPlot("21", "600")
	// Plots 31 and 32 have no owner, so that an applicant can claim them.
	association.addPlot("31", "600")
	association.addPlot("32", "650")
	association.addMember("anna@example.com", "Anna Sokolova", "12", "47a")
	association.addMember("maria@example.com", "Maria Volkova", "8")
	association.addMember("boris@example.com", "Boris Lebedev", "21")
	association.Members[len(association.Members)-1].CanVote = new(false)

	association.addDocument("12", "Membership application", new(dates.getYearDay(-3, time.May, 14)))
	association.addDocument("12", "Land register extract", nil)
	association.addDocument("47a", "Land register extract", new(dates.getYearDay(-2, time.June, 3)))
	association.addDocument("8", "Membership application", new(dates.getYearDay(-1, time.April, 22)))
	association.addDocument("8", "Land register extract", nil)

	addBirchGroveMembershipFees(&association, dates)
	addBirchGroveElectricity(&association, dates)
	addBirchGroveRoadRepair(&association, dates)
	addBirchGroveActivity(&association, dates)
	return association
}

func addBirchGroveMembershipFees(association *Association, dates calendar) {
	for monthOffset := -24; monthOffset <= -3; monthOffset += 3 {
		period, dueDate := dates.getMonthDay(monthOffset, 1), dates.getMonthDay(monthOffset+1, 15)
		association.addPaidAccrual(englishMembership.buildAccrual("47a", 800, period, dueDate), "QR payment")
		association.addPaidAccrual(englishMembership.buildAccrual("8", 600, period, dueDate), "Cash")
		if monthOffset < -3 {
			association.addPaidAccrual(englishMembership.buildAccrual("12", 600, period, dueDate), "Bank transfer")
		}
	}
	// 3,000.00 + 45.00 + 46.50 − 1,500.00 = 1,591.50. The dates count back from the end of last month,
	// so that the day counts, and with them the sums, are the same in every month.
	paymentDate := dates.getMonthDay(0, -31)
	dueDate := addDays(paymentDate, -15)
	overdue := englishMembership.buildAccrual("12", 600, dates.getMonthDay(-3, 1), dueDate)
	overdue.Penalties = &[]recordsapi.PenaltyRecord{
		buildPenalty(addDays(dueDate, 1), 15, 3000_00),
		buildPenalty(addDays(paymentDate, 1), 31, 1500_00),
	}
	association.addPayment(association.addAccrual(overdue), 1500_00, paymentDate, "Bank transfer")
}

func addBirchGroveElectricity(association *Association, dates calendar) {
	for index, consumption := range birchGroveConsumption {
		monthOffset := index - len(birchGroveConsumption)
		period := dates.getMonthDay(monthOffset, 1)
		if monthOffset == -1 {
			association.addAccrual(englishElectricity.buildAccrual("12", consumption, period, dates.getDay(14)))
			continue
		}
		association.addPaidAccrual(englishElectricity.buildAccrual("12", consumption, period, dates.getMonthDay(monthOffset+1, 25)), "QR payment")
	}
}

func addBirchGroveRoadRepair(association *Association, dates calendar) {
	buildAccrual := func(plotNumber string) recordsapi.AccrualRecord {
		return recordsapi.AccrualRecord{
			PlotExternalID: plotNumber, Item: "Road repair", Category: new(recordsapi.AccrualCategoryTarget),
			Period: dates.getMonthDay(-4, 1), AmountKop: 1200_00, DueDate: dates.getDay(35),
			FormulaText: "A fixed sum for each plot, as voted by the general meeting",
		}
	}
	association.addPayment(association.addAccrual(buildAccrual("12")), 1200_00, dates.getMonthDay(-4, 18), "QR payment")
	association.addAccrual(buildAccrual("47a"))
	association.addAccrual(buildAccrual("8"))
}
