.home-screen {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
  padding: 12px 0;
  border-radius: 26px;
  background: linear-gradient(170deg, #b9bdf3, #f4d6c2);

  > div {
    display: flex;
    overflow: hidden;
    cursor: pointer;
  }
}
