package app

func (a *App) wireBookings() error {
	return nil
}
